import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDialogs } from "@/components/dialog/DialogProvider";
import type { PickerRequest } from "@/hooks/useMediaPicker";
import type { VisualSource } from "@/models/cardForm";
import type { MediaType } from "@/services/types";
import { SourceButton } from "./SourceButton";
import { TextVisualFields } from "./TextVisualFields";
import type { CardFormControl } from "./useCardForm";

interface VisualFieldProps {
    control: CardFormControl;
    isDisabled: boolean;
    onPickerRequest: (source: VisualSource, request: PickerRequest) => void;
    onTextSelect: () => void;
    onImageLibraryOpen: () => void;
}

export function VisualField({
    control,
    isDisabled,
    onPickerRequest,
    onTextSelect,
    onImageLibraryOpen,
}: VisualFieldProps) {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const selectedSource = useWatch({ control, name: "visualSource" });
    const buttonProps = { selectedSource, isDisabled };

    function openAlbum(): void {
        onPickerRequest("album", (picker) => picker.pickFromAlbum(1));
    }

    function openCamera(type: MediaType): void {
        onPickerRequest("camera", (picker) => picker.captureWithCamera(type));
    }

    /** Android's camera takes only photos when it is offered both types. */
    function showCameraMenu(): void {
        showMenu({
            title: t("cardEditor.sources.camera"),
            items: [
                { label: t("cardEditor.takePhoto"), icon: "camera-outline", onPress: () => openCamera("photo") },
                { label: t("cardEditor.takeMovie"), icon: "videocam-outline", onPress: () => openCamera("movie") },
            ],
        });
    }

    return (
        <>
            <View className="flex-row flex-wrap gap-2">
                <SourceButton source="album" {...buttonProps} onPress={openAlbum} />
                <SourceButton source="camera" {...buttonProps} onPress={showCameraMenu} />
                <SourceButton source="text" {...buttonProps} onPress={onTextSelect} />
                <SourceButton source="imageLibrary" {...buttonProps} onPress={onImageLibraryOpen} />
            </View>
            {selectedSource === "text" && <TextVisualFields control={control} />}
        </>
    );
}
