import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { getDraftMediaPaths, type PendingDraft } from "@/models/pendingDraft";
import { useActions } from "./useStores";

export interface DraftStorage {
    /** Stores the current values. Every change to the form calls it. */
    storeDraft: () => Promise<void>;
    /** Marks `paths` for deletion when the screen closes, or deletes them at once when it has closed. */
    registerDraftFiles: (paths: string[]) => void;
}

/**
 * Keeps `form` stored for `usePendingDraftRecovery` until its screen closes, and then deletes it with its draft files.
 * Saving moves the files first, so saved ones are unaffected.
 */
export function useDraftStorage<Values extends FieldValues>(
    form: UseFormReturn<Values>,
    createDraft: (values: Values) => PendingDraft,
): DraftStorage {
    const navigation = useNavigation();
    const { savePendingDraft, clearPendingDraft, discardDraftFiles } = useActions();
    const registeredPaths = useRef(getDraftMediaPaths(createDraft(form.getValues())));
    const isClosed = useRef(false);

    async function storeDraft(): Promise<void> {
        if (!isClosed.current) await savePendingDraft(createDraft(form.getValues()));
    }

    function registerDraftFiles(paths: string[]): void {
        if (isClosed.current) void discardDraftFiles(paths);
        else registeredPaths.current = [...registeredPaths.current, ...paths];
    }

    const handleChange = useEffectEvent(storeDraft);
    useEffect(() => form.subscribe({ formState: { values: true }, callback: () => void handleChange() }), [form]);

    // Not an unmount cleanup: Android also unmounts the app when it destroys the activity behind the camera.
    useEffect(() => {
        return navigation.addListener("beforeRemove", () => {
            isClosed.current = true;
            void clearPendingDraft();
            void discardDraftFiles(registeredPaths.current);
        });
    }, [navigation, clearPendingDraft, discardDraftFiles]);

    return { storeDraft, registerDraftFiles };
}
