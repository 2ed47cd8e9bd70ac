import { Keyboard } from "react-native";
import type { PendingDraft } from "@/models/pendingDraft";
import type { MediaPicker, PickedMedia } from "@/services/types";
import { useStores } from "./useStores";

export type PickerRequest = (picker: MediaPicker) => Promise<PickedMedia[]>;

/**
 * Returns a function that runs `request` while `draft` is stored for `usePendingDraftRecovery`.
 * It reports a denied permission or a failure, and then resolves to `[]` like a cancelled pick.
 */
export function useMediaPicker() {
    const { services, actions, reportError } = useStores();

    return async function pickMedia(request: PickerRequest, draft: PendingDraft): Promise<PickedMedia[]> {
        Keyboard.dismiss();
        actions.stopPlayback();
        await actions.savePendingDraft(draft);
        try {
            return await request(services.mediaPicker);
        } catch (error) {
            reportError(error);
            return [];
        } finally {
            await actions.clearPendingDraft();
        }
    };
}
