import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { colors } from "@/theme/colors";

export const NAVIGATION_THEME: Theme = {
    ...DefaultTheme,
    colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.danger,
    },
};

export const HEADER_OPTIONS = {
    headerTitleAlign: "center",
    headerTitleStyle: { fontSize: 17, fontWeight: "600" },
    // Reserves the width of a text button on each side of a long title.
    headerBackButtonDisplayMode: "default",
} as const;

export function useStackOptions(): NativeStackNavigationOptions {
    return {
        ...HEADER_OPTIONS,
        animation: useReducedMotion() ? "none" : "default",
        // Since iOS 26 the back swipe starts anywhere on the screen, where it would take swipe-to-done and drags.
        gestureEnabled: false,
        headerBackVisible: false,
    };
}
