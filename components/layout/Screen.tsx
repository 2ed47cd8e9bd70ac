import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps {
    background?: "background" | "surface";
    /** Add `top` on a screen without a header, and `bottom` on one without the tab bar. The sides are always inset. */
    insetEdges?: ("top" | "bottom")[];
    children: ReactNode;
}

export function Screen({ background = "background", insetEdges = [], children }: ScreenProps) {
    const insets = useSafeAreaInsets();

    return (
        <View
            className={`flex-1 ${background === "surface" ? "bg-surface" : "bg-background"}`}
            style={{
                paddingLeft: insets.left,
                paddingRight: insets.right,
                paddingTop: insetEdges.includes("top") ? insets.top : 0,
                paddingBottom: insetEdges.includes("bottom") ? insets.bottom : 0,
            }}
        >
            {children}
        </View>
    );
}
