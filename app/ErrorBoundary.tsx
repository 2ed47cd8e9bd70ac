import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { CrashScreen } from "@/screens/errors/CrashScreen";
import { logFailure } from "@/services/logger";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error: unknown) {
        logFailure("render", error);
        SplashScreen.hide();
    }

    render() {
        if (this.state.hasError) return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
        return this.props.children;
    }
}
