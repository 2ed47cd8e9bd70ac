import { memo } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { CardVisual } from "@/components/card/CardVisual";
import { FormTextField } from "@/components/input/FormTextField";
import { AppText } from "@/components/text/AppText";
import { MAX_CARD_NAME_LENGTH } from "@/constants/limits";
import { EMPTY_CARD_CONTENT, type MediaVisual } from "@/models/card";
import type { ManualFormValues } from "@/models/manualForm";

const THUMBNAIL_SIZE = 88;

interface StepRowProps extends MediaVisual {
    control: Control<ManualFormValues>;
    index: number;
    isLast: boolean;
    onFocusRequest: (name: FieldPath<ManualFormValues>) => void;
    onMove: (fromIndex: number, toIndex: number) => void;
    onRemove: (index: number) => void;
}

export const StepRow = memo(function StepRow({
    control,
    index,
    isLast,
    onFocusRequest,
    onMove,
    onRemove,
    ...visual
}: StepRowProps) {
    const { t } = useTranslation();
    const stepNumber = index + 1;

    return (
        <View className="flex-row gap-3 border-b border-separator px-3 pb-1 pt-3">
            <View className="self-start rounded-md bg-background">
                <CardVisual card={{ ...EMPTY_CARD_CONTENT, ...visual }} size={THUMBNAIL_SIZE} />
            </View>
            <View className="flex-1">
                <FormTextField
                    control={control}
                    name={`steps.${index}.name`}
                    label={t("stepsFromPhotos.stepName", { stepNumber })}
                    isLabelHidden
                    placeholder={t("stepsFromPhotos.defaultStepName", { stepNumber })}
                    maxLength={MAX_CARD_NAME_LENGTH}
                    returnKeyType={isLast ? "done" : "next"}
                    submitBehavior="submit"
                    onSubmitEditing={() => (isLast ? Keyboard.dismiss() : onFocusRequest(`steps.${index + 1}.name`))}
                />
                <View className="flex-row items-center">
                    <AppText aria-hidden variant="subhead" color="secondaryText" className="flex-1 pl-1">
                        {stepNumber}
                    </AppText>
                    <IconButton
                        label={t("stepsFromPhotos.moveUp", { stepNumber })}
                        icon="arrow-up"
                        isDisabled={index === 0}
                        onPress={() => onMove(index, index - 1)}
                    />
                    <IconButton
                        label={t("stepsFromPhotos.moveDown", { stepNumber })}
                        icon="arrow-down"
                        isDisabled={isLast}
                        onPress={() => onMove(index, index + 1)}
                    />
                    <IconButton
                        label={t("stepsFromPhotos.remove", { stepNumber })}
                        icon="trash-outline"
                        color="danger"
                        onPress={() => onRemove(index)}
                    />
                </View>
            </View>
        </View>
    );
});
