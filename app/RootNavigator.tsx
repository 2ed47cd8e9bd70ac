import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SayScreen } from "@/screens/talk/SayScreen";
import { CardEditorScreen } from "@/screens/card-editor/CardEditorScreen";
import { RecordVoicesScreen } from "@/screens/record-voices/RecordVoicesScreen";
import { StepsFromPhotosScreen } from "@/screens/steps-from-photos/StepsFromPhotosScreen";
import { CardViewerScreen } from "@/screens/steps/CardViewerScreen";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { useStackOptions } from "./navigationOptions";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is pushed. A native modal would cover the dialogs and the toasts. */
export function RootNavigator() {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen
                name="Tabs"
                component={TabNavigator}
                layout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}
                options={{ headerShown: false }}
            />
            <Stack.Screen name="Say" component={SayScreen} options={{ headerShown: false }} />
            <Stack.Screen name="CardViewer" component={CardViewerScreen} options={{ headerShown: false }} />
            <Stack.Screen name="CardEditor" component={CardEditorScreen} />
            <Stack.Screen name="StepsFromPhotos" component={StepsFromPhotosScreen} />
            <Stack.Screen name="RecordVoices" component={RecordVoicesScreen} />
        </Stack.Navigator>
    );
}
