import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import { TouchBlocker } from "@/components/gesture/TouchBlocker";
import { COOLDOWN_MS } from "@/hooks/useCooldown";

/**
 * Blocks touches briefly after the screen gains focus. The second tap of a double tap on the previous screen would
 * otherwise press a tab, a step or Finished, and change the run.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
    const [isBlocking, setIsBlocking] = useState(true);

    useFocusEffect(
        useCallback(() => {
            const timer = setTimeout(() => setIsBlocking(false), COOLDOWN_MS);
            return () => {
                clearTimeout(timer);
                setIsBlocking(true);
            };
        }, []),
    );

    return (
        <View className="flex-1">
            {children}
            {isBlocking && <TouchBlocker />}
        </View>
    );
}
