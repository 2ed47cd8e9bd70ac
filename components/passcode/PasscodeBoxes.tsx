import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PASSCODE_LENGTH } from "@/models/passcode";

export function PasscodeBoxes({ digitCount }: { digitCount: number }) {
    const { t } = useTranslation();

    return (
        <View
            accessible
            role="img"
            aria-label={t("passcode.progress", { digitCount, maxLength: PASSCODE_LENGTH })}
            className="flex-row gap-3"
        >
            {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
                <View
                    key={index}
                    className={`h-14 w-12 items-center justify-center rounded-card border-2 bg-surface ${index === digitCount ? "border-accent" : "border-disabled"}`}
                >
                    {index < digitCount && <View className="h-4 w-4 rounded-full bg-text" />}
                </View>
            ))}
        </View>
    );
}
