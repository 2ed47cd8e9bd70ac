import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import { COOLDOWN_MS } from "@/hooks/useCooldown";

/**
 * Blocks touches briefly after the screen above closes. The second tap of a double tap on Say's button or on the
 * close-up would otherwise press a tab or Finished, and change the run.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
    const [isBlocking, setIsBlocking] = useState(false);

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
            {isBlocking && <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />}
        </View>
    );
}
