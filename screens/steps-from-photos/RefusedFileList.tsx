import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { RefusedFile } from "./useStepImport";

export function RefusedFileList({ refusedFiles }: { refusedFiles: RefusedFile[] }) {
    const { t } = useTranslation();
    if (refusedFiles.length === 0) return null;

    return (
        <View className="flex-row gap-3 rounded-group bg-surface p-3">
            <Icon name="alert-circle" color="danger" />
            <View className="flex-1 gap-2">
                <AppText variant="headline" color="danger">
                    {t("stepsFromPhotos.refusedTitle")}
                </AppText>
                {refusedFiles.map(({ fileNumber, fileName, errorCode }, index) => (
                    <View key={index} accessible role="alert">
                        <AppText variant="subhead">
                            {fileName ?? t("stepsFromPhotos.unnamedFile", { fileNumber })}
                        </AppText>
                        <AppText variant="footnote" color="secondaryText">
                            {t(`errors.${errorCode}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}
