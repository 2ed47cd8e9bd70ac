import { useState } from "react";
import { useActions } from "@/hooks/useStores";
import { useVoiceRecorder, type Recording } from "@/hooks/useVoiceRecorder";

/** Records `cardIds` in turn, saving each voice when it stops. Calls `onFinish` after the last card. */
export function useRecordingQueue(cardIds: string[], onFinish: () => void) {
    const { saveVoice, discardDraftFiles } = useActions();
    const [remainingCardIds, setRemainingCardIds] = useState(cardIds);
    const [lastRecordedCardId, setLastRecordedCardId] = useState<string | null>(null);
    const [currentCardId] = remainingCardIds;

    function showNextCard(): void {
        if (remainingCardIds.length > 1) setRemainingCardIds(remainingCardIds.slice(1));
        else onFinish();
    }

    async function saveRecording({ voicePath }: Recording): Promise<void> {
        const isSaved = currentCardId !== undefined && (await saveVoice(currentCardId, voicePath));
        if (!isSaved) return discardDraftFiles([voicePath]);
        setLastRecordedCardId(currentCardId);
        showNextCard();
    }

    const recorder = useVoiceRecorder(saveRecording);

    function repeatLastRecording(): void {
        if (lastRecordedCardId === null) return;
        if (lastRecordedCardId !== currentCardId) setRemainingCardIds([lastRecordedCardId, ...remainingCardIds]);
        void recorder.startRecording();
    }

    return { recorder, currentCardId, lastRecordedCardId, showNextCard, repeatLastRecording };
}
