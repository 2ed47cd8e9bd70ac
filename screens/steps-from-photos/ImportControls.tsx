import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { useDialogs } from "@/components/dialog/DialogProvider";
import type { StepImport } from "./useStepImport";

export function ImportControls({ stepImport }: { stepImport: StepImport }) {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const buttonProps = { variant: "tinted", isDisabled: stepImport.isBusy, className: "min-w-[45%] grow" } as const;

    function showCameraMenu(): void {
        showMenu({
            title: t("cardEditor.sources.camera"),
            message: t("stepsFromPhotos.cameraMessage"),
            items: [
                { label: t("stepsFromPhotos.takePhotos"), icon: "camera-outline", onPress: stepImport.capturePhotos },
                { label: t("cardEditor.takeMovie"), icon: "videocam-outline", onPress: stepImport.captureMovie },
            ],
        });
    }

    return (
        <View className="flex-row flex-wrap gap-3">
            <Button
                label={t("cardEditor.sources.album")}
                icon="images-outline"
                {...buttonProps}
                onPress={stepImport.pickFromAlbum}
            />
            <Button
                label={t("cardEditor.sources.camera")}
                icon="camera-outline"
                {...buttonProps}
                onPress={showCameraMenu}
            />
        </View>
    );
}
