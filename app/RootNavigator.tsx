import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SayScreen } from "@/screens/talk/SayScreen";
import { useStackOptions } from "./navigationOptions";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is pushed. A native modal would cover the dialogs and the toasts. */
export function RootNavigator() {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
            <Stack.Screen name="Say" component={SayScreen} options={{ headerShown: false }} />
        </Stack.Navigator>
    );
}
