import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useActions } from "./useStores";

/**
 * Deletes a form's draft files when its screen closes. Saving moves the files first, so saved ones are unaffected.
 * Returns a function that registers more paths, and deletes them at once when the screen has already closed.
 */
export function useDraftFiles(initialPaths: string[]): (paths: string[]) => void {
    const navigation = useNavigation();
    const { discardDraftFiles } = useActions();
    const registeredPaths = useRef(initialPaths);
    const isClosed = useRef(false);

    // Not an unmount cleanup: Android also unmounts the app when it destroys the activity behind the camera.
    useEffect(() => {
        return navigation.addListener("beforeRemove", () => {
            isClosed.current = true;
            void discardDraftFiles(registeredPaths.current);
        });
    }, [navigation, discardDraftFiles]);

    return function registerDraftFiles(paths) {
        if (isClosed.current) void discardDraftFiles(paths);
        else registeredPaths.current = [...registeredPaths.current, ...paths];
    };
}
