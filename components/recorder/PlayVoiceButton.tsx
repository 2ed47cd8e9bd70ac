import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { showToast } from "@/components/dialog/ToastHost";
import { useActions, usePlayback, useSetting } from "@/hooks/useStores";

interface PlayVoiceButtonProps {
    voicePath: string | null;
    isDisabled: boolean;
}

export function PlayVoiceButton({ voicePath, isDisabled }: PlayVoiceButtonProps) {
    const { t } = useTranslation();
    const { playVoice } = useActions();
    const isSoundOn = useSetting("soundOn");
    const isPlaying = usePlayback((playback) => voicePath !== null && playback.playingVoicePath === voicePath);

    return (
        <IconButton
            label={t("recorder.play")}
            icon={isPlaying ? "volume-high" : "play"}
            isDisabled={isDisabled}
            className="bg-accentTint"
            onPress={() => (isSoundOn ? playVoice(voicePath) : showToast(t("recorder.soundOff")))}
        />
    );
}
