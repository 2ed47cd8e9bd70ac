import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { CardThumbnail } from "@/components/card/CardThumbnail";
import { useDialogs } from "@/components/dialog/DialogProvider";
import { getAccessibilityActionProps } from "@/components/dialog/menuItem";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useSetting } from "@/hooks/useStores";
import { getCoverCardId, type StepSet } from "@/models/stepSet";
import { SwipeActionRow } from "./SwipeActionRow";
import { useStepSetMenu } from "./useStepSetMenu";
import { useStepSetNavigation } from "./useStepSetNavigation";

const COVER_SIZE = 68;

interface StepSetRowProps {
    stepSet: StepSet;
    /** True for the step set that Steps shows. */
    isOpen: boolean;
    isSwiped: boolean;
    onSwipedChange: (stepSetId: string, isSwiped: boolean) => void;
}

export const StepSetRow = memo(function StepSetRow({ stepSet, isOpen, isSwiped, onSwipedChange }: StepSetRowProps) {
    const { t } = useTranslation();
    const { showMenu } = useDialogs();
    const { showStepSet } = useStepSetNavigation();
    const { menuItems, swipeActions } = useStepSetMenu(stepSet);
    const isLocked = useSetting("stepsEditLock");
    const cardCountText = t("common.cardCount", { count: stepSet.cardIds.length });

    const row = (
        <View className="flex-row items-center border-b border-separator bg-surface pr-2">
            <Pressable
                role="button"
                aria-label={`${stepSet.name}, ${cardCountText}`}
                accessibilityState={{ selected: isOpen }}
                {...getAccessibilityActionProps(isLocked ? [] : menuItems)}
                onPress={() => showStepSet(stepSet.id)}
                className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2 active:opacity-60"
            >
                <CardThumbnail cardId={getCoverCardId(stepSet)} size={COVER_SIZE} />
                <View className="flex-1">
                    <AppText variant="headline">{stepSet.name}</AppText>
                    <AppText variant="subhead" color="secondaryText">
                        {cardCountText}
                    </AppText>
                </View>
                {isOpen && <Icon name="checkmark" />}
            </Pressable>
            {!isLocked && (
                <IconButton
                    label={t("savedSteps.moreActions", { name: stepSet.name })}
                    icon="ellipsis-horizontal"
                    color="secondaryText"
                    onPress={() => showMenu({ title: stepSet.name, items: menuItems })}
                />
            )}
        </View>
    );
    if (isLocked) return row;

    return (
        <SwipeActionRow
            actions={swipeActions}
            isRevealed={isSwiped}
            onRevealedChange={(isRevealed) => onSwipedChange(stepSet.id, isRevealed)}
        >
            {row}
        </SwipeActionRow>
    );
});
