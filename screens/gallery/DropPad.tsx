import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import { useFontScale } from "@/hooks/useFontScale";
import type { GalleryTarget, Pad } from "./dropTarget";

/** At a larger size the pads would cover most of the grid. */
const MAX_FONT_SCALE = 1.5;
const BASE_HEIGHT = 80;

const PAD_STYLES = {
    copy: {
        labelKey: "gallery.copy",
        icon: "copy-outline",
        color: "accent",
        marginClass: "ml-4 mr-1",
        idleClass: "bg-accentTint",
        activeClass: "bg-accent",
    },
    trash: {
        labelKey: "gallery.removeFromPage",
        icon: "trash-outline",
        color: "danger",
        marginClass: "ml-1 mr-4",
        idleClass: "border-2 border-dashed border-danger bg-surface",
        activeClass: "bg-danger",
    },
} as const;

export function usePadHeight(): number {
    const fontScale = useFontScale(MAX_FONT_SCALE);
    return Math.ceil(BASE_HEIGHT * Math.max(1, fontScale));
}

function PadContent({ zone, isActive }: { zone: Pad["zone"]; isActive: boolean }) {
    const { t } = useTranslation();
    const { labelKey, icon, color, marginClass, idleClass, activeClass } = PAD_STYLES[zone];

    return (
        <View
            className={`my-2 flex-1 flex-row items-center justify-center gap-2 rounded-group px-2 ${marginClass} ${isActive ? activeClass : idleClass}`}
        >
            <Icon name={icon} size={22} color={isActive ? "white" : color} />
            <AppText
                variant="subhead"
                color={isActive ? "white" : color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="shrink font-semibold"
            >
                {t(labelKey)}
            </AppText>
        </View>
    );
}

/** The active state is a second layer, so that the UI thread can show it without a render. */
export function DropPad({ pad: { zone, rect }, target }: { pad: Pad; target: SharedValue<GalleryTarget | null> }) {
    const activeStyle = useAnimatedStyle(() => {
        const isActive = zone === "copy" ? target.get()?.isCopying : target.get()?.zone === zone;
        return { opacity: isActive ? 1 : 0 };
    });

    return (
        <View
            testID={`${zone}-pad`}
            className="absolute bg-background"
            style={{ left: rect.x, top: rect.y, width: rect.width, height: rect.height }}
        >
            <PadContent zone={zone} isActive={false} />
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, activeStyle]}>
                <PadContent zone={zone} isActive />
            </Animated.View>
        </View>
    );
}
