import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DialogProvider } from "@/components/dialog/DialogProvider";
import { ToastHost } from "@/components/dialog/ToastHost";
import { useAppStateListener } from "@/hooks/useAppStateListener";
import { createI18n } from "@/locales/createI18n";
import type { Services } from "@/services/types";
import { AppNavigation } from "./AppNavigation";
import { ErrorBoundary } from "./ErrorBoundary";
import "./global.css";
import { LoadGate } from "./LoadGate";
import { StoresProvider } from "./StoresProvider";

export function App({ services }: { services: Services }) {
    const [i18n] = useState(() => createI18n(services.getDeviceLanguage()));

    // Android does not restart the app when its language changes.
    useAppStateListener("active", () => {
        const language = services.getDeviceLanguage();
        if (language !== i18n.language) void i18n.changeLanguage(language);
    });

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <I18nextProvider i18n={i18n}>
                    {/* Neither platform resizes the window for the keyboard. This resizes every screen and dialog. */}
                    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                        <DialogProvider>
                            {/* The stores are outside the boundary, so a render error loses no unsaved change. */}
                            <StoresProvider services={services}>
                                <ErrorBoundary>
                                    <LoadGate>
                                        <AppNavigation />
                                    </LoadGate>
                                </ErrorBoundary>
                            </StoresProvider>
                        </DialogProvider>
                    </KeyboardAvoidingView>
                    <ToastHost />
                    <StatusBar style="dark" />
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
