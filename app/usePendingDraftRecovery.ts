import type { NavigationContainerRef } from "@react-navigation/native";
import { useStores } from "@/hooks/useStores";
import { pendingDraftSchema, type PendingDraft } from "@/models/pendingDraft";

type Navigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Opens the draft's screen above the screens that it returns to. That screen imports the pending picture. */
function openDraft(navigation: Navigation, draft: PendingDraft): void {
    if (draft.type === "manual") {
        navigation.navigate("StepsFromPhotos", { recoveredValues: draft.values });
        return;
    }

    const { cardId, appendToStepSetId, values } = draft;
    if (cardId !== undefined) navigation.navigate("Gallery");
    if (appendToStepSetId !== undefined) {
        navigation.navigate("Steps");
        navigation.navigate("StepsEdit");
    }
    navigation.navigate("CardEditor", { cardId, appendToStepSetId, recoveredValues: values });
}

/** Returns a function, to call once navigation is ready, that reopens the form which the previous launch left unsaved. */
export function usePendingDraftRecovery(navigation: Navigation): () => Promise<void> {
    const { actions, loadStore } = useStores();

    return async function recoverPendingDraft() {
        // The fallback locks would close the form and delete its files, so the draft waits for an intact load.
        if (loadStore.getState().issues.length > 0) return;

        const result = pendingDraftSchema.safeParse(await actions.loadPendingDraft());
        // An invalid draft is cleared too, because it would keep stale draft files from being deleted.
        await actions.clearPendingDraft();
        if (result.success) openDraft(navigation, result.data);
    };
}
