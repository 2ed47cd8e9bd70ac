import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "@/hooks/useStores";
import { LoadIssueScreen } from "@/screens/errors/LoadIssueScreen";
import type { LoadIssue } from "@/stores/persistence";
import { FONT_ASSETS } from "@/theme/fonts";

/** Keeps the splash screen until the data and the fonts have loaded, then reports each load issue in turn. */
export function LoadGate({ children }: { children: ReactNode }) {
    const { isLoaded, issues } = useStore(useStores().loadStore);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [dismissedIssues, setDismissedIssues] = useState<LoadIssue[]>([]);
    const isReady = isLoaded && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;

    const issue = issues.find((candidate) => !dismissedIssues.includes(candidate));

    // The app stays mounted below the message, because a later save can raise an issue while a draft is open.
    return (
        <>
            <View className="flex-1" collapsable={false} aria-hidden={issue !== undefined}>
                {children}
            </View>
            {issue && (
                <View className="absolute inset-0">
                    <LoadIssueScreen issue={issue} onContinue={() => setDismissedIssues([...dismissedIssues, issue])} />
                </View>
            )}
        </>
    );
}
