import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useSinglePress } from "@/hooks/useSinglePress";
import { useActions, useStepRun } from "@/hooks/useStores";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";

/** Flex ratios would make Finished too narrow, because Yoga divides only the width beyond the minimum widths. */
const VARIANTS = {
    primary: { className: "flex-1 flex-row gap-2 bg-success", color: "white", iconSize: 28, textVariant: "title3" },
    secondary: { className: "w-[22%] bg-accentTint", color: "accent", iconSize: 24, textVariant: "footnote" },
} as const;

interface RunButtonProps {
    label: string;
    icon: IconName;
    variant: keyof typeof VARIANTS;
    isDisabled?: boolean;
    onPress: () => void;
}

function RunButton({ label, icon, variant, isDisabled, onPress }: RunButtonProps) {
    const { className, color, iconSize, textVariant } = VARIANTS[variant];

    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-16 min-w-16 items-center justify-center rounded-group p-1 active:opacity-60 ${className} ${isDisabled ? "opacity-40" : ""}`}
        >
            <Icon name={icon} size={iconSize} color={color} />
            <AppText
                variant={textVariant}
                color={color}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink font-semibold"
            >
                {label}
            </AppText>
        </Pressable>
    );
}

/** The buttons are disabled rather than removed, so that each keeps its position for the whole run. */
export function RunControls({ isComplete }: { isComplete: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const actions = useActions();
    const run = useStepRun((state) => state.run);
    const completeFocusedStep = useSinglePress(() => actions.completeStep(run.focusedIndex));
    const revertStep = useSinglePress(actions.revertStep);

    return (
        <View className="w-full max-w-form flex-row gap-2 self-center px-4 py-2">
            <RunButton
                label={t("steps.goBack")}
                icon="arrow-undo"
                variant="secondary"
                isDisabled={run.doneIndexes.length === 0}
                onPress={revertStep}
            />
            <RunButton
                label={t("steps.finished")}
                icon="checkmark-circle"
                variant="primary"
                isDisabled={isComplete}
                onPress={completeFocusedStep}
            />
            <RunButton
                label={t("steps.say")}
                icon="chatbubble"
                variant="secondary"
                onPress={() => navigation.navigate("Say")}
            />
        </View>
    );
}
