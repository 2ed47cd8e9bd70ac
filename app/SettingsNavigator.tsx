import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { LockEverythingScreen } from "@/screens/settings/LockEverythingScreen";
import { PageManagerScreen } from "@/screens/settings/PageManagerScreen";
import { SetPasscodeScreen } from "@/screens/settings/SetPasscodeScreen";
import { SettingsGate } from "@/screens/settings/SettingsGate";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { StepSetManagerScreen } from "@/screens/settings/StepSetManagerScreen";
import { useStackOptions } from "./navigationOptions";
import type { SettingsStackParamList } from "./routes";

const Stack = createNativeStackNavigator<SettingsStackParamList>();

export function SettingsNavigator() {
    return (
        <SettingsGate>
            <Stack.Navigator screenOptions={useStackOptions()}>
                <Stack.Screen name="Settings" component={SettingsScreen} options={{ headerShown: false }} />
                <Stack.Screen name="PageManager" component={PageManagerScreen} />
                <Stack.Screen name="StepSetManager" component={StepSetManagerScreen} />
                <Stack.Screen name="LockEverything" component={LockEverythingScreen} />
                <Stack.Screen name="SetPasscode" component={SetPasscodeScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Navigator>
        </SettingsGate>
    );
}
