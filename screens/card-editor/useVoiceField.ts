import { useState } from "react";
import { useActions } from "@/hooks/useStores";
import { useVoiceRecorder, type Recorder, type Recording } from "@/hooks/useVoiceRecorder";
import type { CardForm } from "./useCardForm";

export interface VoiceFieldState {
    recorder: Recorder;
    /** Null for a stored voice, because a card does not store the duration. */
    durationSeconds: number | null;
    deleteVoice: () => void;
}

export function useVoiceField(form: CardForm, registerDraftFiles: (paths: string[]) => void): VoiceFieldState {
    const { discardDraftFiles, stopPlayback } = useActions();
    const [durationSeconds, setDurationSeconds] = useState<number | null>(null);

    function replaceVoice(voicePath: string | null): void {
        const previousPath = form.getValues("voicePath");
        stopPlayback();
        form.setValue("voicePath", voicePath, { shouldDirty: true });
        if (previousPath !== null) void discardDraftFiles([previousPath]);
    }

    function keepRecording(recording: Recording): void {
        registerDraftFiles([recording.voicePath]);
        replaceVoice(recording.voicePath);
        setDurationSeconds(recording.durationSeconds);
    }

    return { recorder: useVoiceRecorder(keepRecording), durationSeconds, deleteVoice: () => replaceVoice(null) };
}
