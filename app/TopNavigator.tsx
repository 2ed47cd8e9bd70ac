import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SavedStepsScreen } from "@/screens/saved-steps/SavedStepsScreen";
import { StepSetCardPickerScreen } from "@/screens/saved-steps/StepSetCardPickerScreen";
import { StepSetOptionsScreen } from "@/screens/saved-steps/StepSetOptionsScreen";
import { TemplatesScreen } from "@/screens/saved-steps/TemplatesScreen";
import { StepsEditScreen } from "@/screens/steps-edit/StepsEditScreen";
import { StepsScreen } from "@/screens/steps/StepsScreen";
import { HelpPasscodeScreen } from "@/screens/top/HelpPasscodeScreen";
import { TopScreen } from "@/screens/top/TopScreen";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { useStackOptions } from "./navigationOptions";
import type { TopStackParamList } from "./routes";

const Stack = createNativeStackNavigator<TopStackParamList>();

export function TopNavigator() {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Top" component={TopScreen} options={{ headerShown: false }} />
            <Stack.Screen
                name="Steps"
                component={StepsScreen}
                layout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}
            />
            <Stack.Screen name="StepsEdit" component={StepsEditScreen} />
            <Stack.Screen name="SavedSteps" component={SavedStepsScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="StepSetOptions" component={StepSetOptionsScreen} />
            <Stack.Screen name="StepSetCardPicker" component={StepSetCardPickerScreen} />
            <Stack.Screen name="HelpPasscode" component={HelpPasscodeScreen} />
        </Stack.Navigator>
    );
}
