import { Keyboard } from "react-native";
import type { MediaPicker, PickedMedia } from "@/services/types";
import { useStores } from "./useStores";

export type PickerRequest = (picker: MediaPicker) => Promise<PickedMedia[]>;

/**
 * Returns a function that calls `storeDraft` and then runs `request`, during which Android can end the app.
 * It reports a denied permission or a failure, and then resolves to `[]` like a cancelled pick.
 */
export function useMediaPicker(storeDraft: () => Promise<void>) {
    const { services, actions, reportError } = useStores();

    return async function pickMedia(request: PickerRequest): Promise<PickedMedia[]> {
        Keyboard.dismiss();
        actions.stopPlayback();
        await storeDraft();
        try {
            return await request(services.mediaPicker);
        } catch (error) {
            reportError(error);
            return [];
        }
    };
}
