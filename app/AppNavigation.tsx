import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useActions } from "@/hooks/useStores";
import { NAVIGATION_THEME } from "./navigationOptions";
import { RootNavigator } from "./RootNavigator";
import { usePendingDraftRecovery } from "./usePendingDraftRecovery";

/** Top and the first screen of each other tab. Arriving at one of them is leaving Steps. */
const RUN_ENDING_ROUTE_NAMES = ["Top", "Talk", "Gallery", "SettingsTab", "Settings"];

export function AppNavigation() {
    const navigationRef = useNavigationContainerRef();
    const { stopPlayback, resetStepRun } = useActions();
    const recoverPendingDraft = usePendingDraftRecovery(navigationRef);

    function handleRouteChange(): void {
        stopPlayback();
        const routeName = navigationRef.getCurrentRoute()?.name;
        if (routeName && RUN_ENDING_ROUTE_NAMES.includes(routeName)) resetStepRun();
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            onReady={recoverPendingDraft}
            onStateChange={handleRouteChange}
        >
            <RootNavigator />
        </NavigationContainer>
    );
}
