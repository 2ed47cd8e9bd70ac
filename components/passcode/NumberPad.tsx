import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

const DIGIT_ROWS = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
];
const ROW_CLASS = "grow flex-row gap-2";
const KEY_CLASS = "min-h-12 flex-1 items-center justify-center rounded-group active:bg-accentTint";

interface NumberPadProps {
    isDisabled: boolean;
    onDigitPress: (digit: string) => void;
    onDeletePress: () => void;
}

/** The keys grow with the free height, from the smallest touch target upwards. */
export function NumberPad({ isDisabled, onDigitPress, onDeletePress }: NumberPadProps) {
    const { t } = useTranslation();

    function renderDigitKey(digit: string) {
        return (
            <Pressable
                key={digit}
                role="button"
                aria-label={digit}
                disabled={isDisabled}
                onPress={() => onDigitPress(digit)}
                className={`${KEY_CLASS} bg-background`}
            >
                <AppText variant="title1">{digit}</AppText>
            </Pressable>
        );
    }

    return (
        <View className={`max-h-80 w-full max-w-80 shrink grow gap-2 ${isDisabled ? "opacity-40" : ""}`}>
            {DIGIT_ROWS.map((digits, rowIndex) => (
                <View key={rowIndex} className={ROW_CLASS}>
                    {digits.map(renderDigitKey)}
                </View>
            ))}
            <View className={ROW_CLASS}>
                <View className="flex-1" />
                {renderDigitKey("0")}
                <Pressable
                    role="button"
                    aria-label={t("passcode.deleteDigit")}
                    disabled={isDisabled}
                    onPress={onDeletePress}
                    className={KEY_CLASS}
                >
                    <Icon name="backspace-outline" size={28} color="text" />
                </Pressable>
            </View>
        </View>
    );
}
