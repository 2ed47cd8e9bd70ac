import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { TopScreen } from "@/screens/top/TopScreen";
import { useStackOptions } from "./navigationOptions";
import type { TopStackParamList } from "./routes";

const Stack = createNativeStackNavigator<TopStackParamList>();

export function TopNavigator() {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Top" component={TopScreen} options={{ headerShown: false }} />
        </Stack.Navigator>
    );
}
