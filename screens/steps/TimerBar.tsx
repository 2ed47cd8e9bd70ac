import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatDuration } from "@/models/duration";
import { getRemainingSeconds } from "@/models/stepTimer";
import { colors } from "@/theme/colors";
import { MAX_CONTROL_FONT_SCALE } from "./stepMetrics";

/** Shorter than a second, so that no second is skipped. A poll renders only when the second has changed. */
const POLL_INTERVAL_MS = 250;
const SHRINK_ANIMATION = { duration: 1000, easing: Easing.out(Easing.quad) };
const FILL_STYLE = { flex: 1, backgroundColor: colors.accent, transformOrigin: "left" };

interface TimerBarProps {
    durationSeconds: number;
    startTimeMs: number;
}

/** Reads the clock instead of counting ticks, so it is still correct after the app was in the background. */
export function TimerBar({ durationSeconds, startTimeMs }: TimerBarProps) {
    const { t } = useTranslation();
    const [remainingSeconds, setRemainingSeconds] = useState(() =>
        getRemainingSeconds(durationSeconds, startTimeMs, Date.now()),
    );
    const isElapsed = remainingSeconds === 0;
    useAnnouncement(isElapsed ? t("steps.timeIsUp") : undefined);

    useEffect(() => {
        if (isElapsed) return;
        const interval = setInterval(
            () => setRemainingSeconds(getRemainingSeconds(durationSeconds, startTimeMs, Date.now())),
            POLL_INTERVAL_MS,
        );
        return () => clearInterval(interval);
    }, [isElapsed, durationSeconds, startTimeMs]);

    const remainingFraction = remainingSeconds / durationSeconds;
    const scale = useSharedValue(remainingFraction);
    useEffect(() => scale.set(withTiming(remainingFraction, SHRINK_ANIMATION)), [scale, remainingFraction]);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));

    const time = formatDuration(remainingSeconds);

    return (
        <View
            accessible
            role="timer"
            aria-label={t("steps.timeLeft", { time })}
            className="flex-row items-center gap-2"
        >
            <Icon
                name={isElapsed ? "checkmark-circle" : "hourglass-outline"}
                size={22}
                color={isElapsed ? "success" : "accent"}
            />
            <View className="h-3.5 flex-1 overflow-hidden rounded-full bg-disabled">
                <Animated.View style={[FILL_STYLE, scaleStyle]} />
            </View>
            <AppText
                variant="headline"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ fontVariant: ["tabular-nums"] }}
            >
                {time}
            </AppText>
        </View>
    );
}
