import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { FormGroup } from "@/components/list/FormGroup";
import { PlayVoiceButton } from "@/components/recorder/PlayVoiceButton";
import { RecordButton } from "@/components/recorder/RecordButton";
import { RecordingTime } from "@/components/recorder/RecordingTime";
import { AppText } from "@/components/text/AppText";
import { MAX_VOICE_SECONDS } from "@/constants/limits";
import { formatDuration } from "@/models/duration";
import type { CardFormControl } from "./useCardForm";
import type { VoiceFieldState } from "./useVoiceField";

const RECORD_BUTTON_SIZE = 48;

interface VoiceFieldProps extends VoiceFieldState {
    control: CardFormControl;
    /** Set during an import, because the video player that makes a movie's thumbnail would end a recording on iOS. */
    isDisabled: boolean;
}

export function VoiceField({ control, recorder, durationSeconds, deleteVoice, isDisabled }: VoiceFieldProps) {
    const { t } = useTranslation();
    const voicePath = useWatch({ control, name: "voicePath" });

    function getVoiceDescription(): string {
        if (voicePath === null) return t("recorder.noVoice", { maxSeconds: MAX_VOICE_SECONDS });
        if (durationSeconds === null) return t("recorder.recorded");
        // "0:00" would suggest that a one-word recording is empty.
        return t("recorder.recordedWithDuration", { duration: formatDuration(Math.max(1, durationSeconds)) });
    }

    return (
        <FormGroup title={t("cardEditor.voice")}>
            <View className="flex-row items-center gap-2 p-3">
                <RecordButton recorder={recorder} size={RECORD_BUTTON_SIZE} isDisabled={isDisabled} />
                <View className="flex-1 pl-1">
                    {recorder.status === "recording" ? (
                        <RecordingTime />
                    ) : (
                        <AppText color={voicePath === null ? "secondaryText" : "text"}>{getVoiceDescription()}</AppText>
                    )}
                </View>
                {voicePath !== null && recorder.status === "idle" && (
                    <>
                        <PlayVoiceButton voicePath={voicePath} isDisabled={isDisabled} />
                        <IconButton
                            label={t("recorder.deleteVoice")}
                            icon="trash-outline"
                            isDisabled={isDisabled}
                            className="bg-accentTint"
                            onPress={deleteVoice}
                        />
                    </>
                )}
            </View>
        </FormGroup>
    );
}
