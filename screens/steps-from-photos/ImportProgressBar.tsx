import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Button } from "@/components/button/Button";
import { AppText } from "@/components/text/AppText";
import { colors } from "@/theme/colors";
import type { ImportProgress } from "./useStepImport";

interface ImportProgressBarProps {
    /** Null while the picker is open or still converting movies. */
    progress: ImportProgress | null;
    onCancel: () => void;
}

export function ImportProgressBar({ progress, onCancel }: ImportProgressBarProps) {
    const { t } = useTranslation();
    const label = progress ? t("stepsFromPhotos.progress", { ...progress }) : t("cardEditor.importing");
    const percent = progress ? Math.round((100 * (progress.fileNumber - 1)) / progress.fileCount) : 0;

    return (
        <View className="bg-surface">
            <View className="h-1 bg-separator">
                <View className="h-1 bg-accent" style={{ width: `${percent}%` }} />
            </View>
            <View className="w-full max-w-form flex-row items-center gap-3 self-center py-2 pl-4">
                <ActivityIndicator aria-hidden color={colors.accent} />
                <View accessible role="progressbar" aria-label={label} className="flex-1">
                    <AppText variant="subhead">{label}</AppText>
                </View>
                <Button
                    label={t("stepsFromPhotos.cancelImport")}
                    variant="plain"
                    className="max-w-[50%]"
                    onPress={onCancel}
                />
            </View>
        </View>
    );
}
