import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";

interface DialogButtonsProps {
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isConfirmDisabled?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

/** The buttons share a row, and stack when their labels do not fit. */
export function DialogButtons({
    confirmLabel,
    cancelLabel,
    isDestructive,
    isConfirmDisabled,
    onConfirm,
    onCancel,
}: DialogButtonsProps) {
    const { t } = useTranslation();
    const buttonClass = "min-w-[45%] max-w-full grow";

    return (
        // The padding is outside the row, because Yoga resolves the buttons' percentages against the row's parent.
        <View className="px-5 pb-5">
            <View className="flex-row flex-wrap gap-3">
                <Button
                    label={cancelLabel ?? t("common.cancel")}
                    variant="tinted"
                    className={buttonClass}
                    onPress={onCancel}
                />
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? "destructive" : "filled"}
                    className={buttonClass}
                    isDisabled={isConfirmDisabled}
                    onPress={onConfirm}
                />
            </View>
        </View>
    );
}
