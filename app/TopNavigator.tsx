import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { TopScreen } from "@/screens/top/TopScreen";
import { SavedStepsScreen } from "@/screens/saved-steps/SavedStepsScreen";
import { StepSetOptionsScreen } from "@/screens/saved-steps/StepSetOptionsScreen";
import { TemplatesScreen } from "@/screens/saved-steps/TemplatesScreen";
import { StepsEditScreen } from "@/screens/steps-edit/StepsEditScreen";
import { StepsScreen } from "@/screens/steps/StepsScreen";
import { useStackOptions } from "./navigationOptions";
import type { TopStackParamList } from "./routes";

const Stack = createNativeStackNavigator<TopStackParamList>();

export function TopNavigator() {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Top" component={TopScreen} options={{ headerShown: false }} />
            <Stack.Screen name="Steps" component={StepsScreen} />
            <Stack.Screen name="StepsEdit" component={StepsEditScreen} />
            <Stack.Screen name="SavedSteps" component={SavedStepsScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="StepSetOptions" component={StepSetOptionsScreen} />
        </Stack.Navigator>
    );
}
