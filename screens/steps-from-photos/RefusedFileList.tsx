import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { RefusedFile } from "./useStepImport";

interface RefusedFileListProps {
    refusedFiles: RefusedFile[];
    onClose: () => void;
}

/** Stays below the review list, where it is visible at any scroll offset. */
export function RefusedFileList({ refusedFiles, onClose }: RefusedFileListProps) {
    const { t } = useTranslation();
    const title = t("stepsFromPhotos.refusedTitle", { count: refusedFiles.length });
    useAnnouncement(title);

    return (
        <View className="max-h-[40%] items-center border-t border-separator bg-surface">
            <ScrollView className="w-full max-w-form" contentContainerClassName="pb-2 pl-4 pr-1">
                <View className="flex-row items-center gap-2">
                    <Icon name="alert-circle" color="danger" />
                    <AppText role="heading" variant="headline" color="danger" className="flex-1">
                        {title}
                    </AppText>
                    <IconButton label={t("common.close")} icon="close" color="secondaryText" onPress={onClose} />
                </View>
                {refusedFiles.map(({ fileNumber, fileName, errorCode }, index) => (
                    <View key={index} accessible role="alert" className="pb-2 pl-8 pr-3">
                        <AppText variant="subhead">
                            {fileName ?? t("stepsFromPhotos.unnamedFile", { fileNumber })}
                        </AppText>
                        <AppText variant="footnote" color="secondaryText">
                            {t(`errors.${errorCode}`)}
                        </AppText>
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}
