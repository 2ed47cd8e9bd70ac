import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useStores } from "@/hooks/useStores";

export type GalleryMode = "browse" | "search" | "organize";

/** Searching and organizing last through editing a card. Another tab, a new card and Android's Back end them. */
export function useGalleryMode() {
    const navigation = useNavigation();
    const { databaseStore } = useStores();
    const [mode, setMode] = useState<GalleryMode>("browse");

    // The tab navigator's state does not change when the editor is pushed over it.
    useEffect(() => navigation.addListener("state", () => setMode("browse")), [navigation]);

    useEffect(
        () =>
            databaseStore.subscribe((database, previous) => {
                if (database.cards.length > previous.cards.length) setMode("browse");
            }),
        [databaseStore],
    );

    useFocusEffect(
        useCallback(() => {
            if (mode === "browse") return;
            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                setMode("browse");
                return true;
            });
            return () => subscription.remove();
        }, [mode]),
    );

    return [mode, setMode] as const;
}
