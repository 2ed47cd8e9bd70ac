import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { getAccessibilityActionProps, getMoveItems, type MenuItem } from "@/components/dialog/menuItem";
import { SwipeView } from "@/components/gesture/SwipeView";
import { Icon } from "@/components/icon/Icon";
import { useCardName } from "@/hooks/useCardName";
import { useActions } from "@/hooks/useStores";
import { StepRowContent } from "./StepRowContent";

function RemoveBackground() {
    return (
        <View className="my-1 flex-1 items-end justify-center rounded-card bg-danger pr-4">
            <Icon name="trash" color="white" />
        </View>
    );
}

interface StepRowProps {
    stepSetId: string;
    cardId: string;
    index: number;
    isLast: boolean;
    height: number;
}

export const StepRow = memo(function StepRow({ stepSetId, cardId, index, isLast, height }: StepRowProps) {
    const { t } = useTranslation();
    const { moveStep, removeStep } = useActions();
    const { showMenu } = useDialogs();
    const label = t("steps.step", { number: index + 1, name: useCardName(cardId) });

    const items: MenuItem[] = [
        ...getMoveItems(t, index, isLast, (toIndex) => moveStep(stepSetId, index, toIndex)),
        {
            label: t("common.remove"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => removeStep(stepSetId, index),
        },
    ];

    return (
        <SwipeView
            direction="left"
            testID={`remove-step-${index}`}
            background={<RemoveBackground />}
            onSwipe={() => removeStep(stepSetId, index)}
        >
            <Pressable
                role="button"
                aria-label={label}
                {...getAccessibilityActionProps(items)}
                onPress={() => showMenu({ title: label, items })}
                className="py-1 active:opacity-60"
                style={{ height }}
            >
                <StepRowContent cardId={cardId} index={index} />
            </Pressable>
        </SwipeView>
    );
});
