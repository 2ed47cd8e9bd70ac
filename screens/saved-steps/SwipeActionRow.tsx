import { useEffect, useRef, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { MenuItem } from "@/components/dialog/menuItem";
import { AppText } from "@/components/text/AppText";

/** Larger labels would make the actions wider than a small phone. */
const MAX_FONT_SCALE = 1.5;

interface SwipeActionRowProps {
    actions: MenuItem[];
    /** Only a swipe reveals the actions. Changing this to false hides them. */
    isRevealed: boolean;
    onRevealedChange: (isRevealed: boolean) => void;
    children: ReactNode;
}

/** A row that reveals `actions` when it is swiped left. */
export function SwipeActionRow({ actions, isRevealed, onRevealedChange, children }: SwipeActionRowProps) {
    const swipeableRef = useRef<SwipeableMethods>(null);
    const wasRevealed = useRef(isRevealed);

    useEffect(() => {
        if (wasRevealed.current && !isRevealed) swipeableRef.current?.close();
        wasRevealed.current = isRevealed;
    }, [isRevealed]);

    function runAction(action: MenuItem): void {
        onRevealedChange(false);
        action.onPress();
    }

    function renderActions() {
        return (
            // The actions stay mounted behind the row, where a screen reader would otherwise find them.
            <View aria-hidden={!isRevealed} className="flex-row">
                {actions.map((action) => (
                    <Pressable
                        key={action.label}
                        role="button"
                        aria-label={action.label}
                        disabled={!isRevealed}
                        onPress={() => runAction(action)}
                        className={`min-w-[88px] items-center justify-center px-3 active:opacity-60 ${action.isDestructive ? "bg-danger" : "bg-accent"}`}
                    >
                        <AppText variant="headline" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                            {action.label}
                        </AppText>
                    </Pressable>
                ))}
            </View>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={renderActions}
            onSwipeableWillOpen={() => onRevealedChange(true)}
            onSwipeableWillClose={() => onRevealedChange(false)}
        >
            {children}
        </ReanimatedSwipeable>
    );
}
