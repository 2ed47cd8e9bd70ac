import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, Pressable } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { useCooldown } from "@/hooks/useCooldown";
import type { Recorder } from "@/hooks/useVoiceRecorder";
import { colors } from "@/theme/colors";

interface RecordButtonProps {
    recorder: Recorder;
    size: number;
    isDisabled?: boolean;
}

/** Record and Stop in one position. It is disabled briefly after a press, so that a double tap does not do both. */
export function RecordButton({ recorder, size, isDisabled }: RecordButtonProps) {
    const { t } = useTranslation();
    const { isInCooldown, startCooldown } = useCooldown();
    const isRecording = recorder.status === "recording";
    const isBusy = recorder.status === "starting" || recorder.status === "stopping";

    function toggleRecording(): void {
        Keyboard.dismiss();
        startCooldown();
        if (isRecording) void recorder.stopRecording();
        else void recorder.startRecording();
    }

    return (
        <Pressable
            role="button"
            aria-label={t(isRecording ? "recorder.stop" : "recorder.record")}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy || isInCooldown}
            onPress={toggleRecording}
            className={`items-center justify-center rounded-full bg-danger active:opacity-60 ${isDisabled ? "opacity-40" : ""}`}
            style={{ width: size, height: size }}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors.white} />
            ) : (
                <Icon name={isRecording ? "stop" : "mic"} size={size / 2} color="white" />
            )}
        </Pressable>
    );
}
