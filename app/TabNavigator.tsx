import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/icon/Icon";
import { TalkScreen } from "@/screens/talk/TalkScreen";
import { GalleryScreen } from "@/screens/gallery/GalleryScreen";
import { colors } from "@/theme/colors";
import { CreateTabButton } from "./CreateTabButton";
import { HEADER_OPTIONS } from "./navigationOptions";
import type { TabParamList } from "./routes";
import { SettingsNavigator } from "./SettingsNavigator";
import { TopNavigator } from "./TopNavigator";

const Tab = createBottomTabNavigator<TabParamList>();

type TabIconName = "home" | "chatbubble" | "images" | "add-circle" | "settings";

function getTabOptions(label: string, icon: TabIconName): BottomTabNavigationOptions {
    return {
        title: label,
        tabBarLabel: label,
        // The default label on iOS is in English whatever the language.
        tabBarAccessibilityLabel: label,
        tabBarIcon: ({ focused }) => (
            <Icon name={focused ? icon : `${icon}-outline`} color={focused ? "accent" : "secondaryText"} />
        ),
    };
}

export function TabNavigator() {
    const { t } = useTranslation();

    return (
        <Tab.Navigator
            screenOptions={{
                ...HEADER_OPTIONS,
                // The header and the tab bar have fixed heights.
                headerTitleAllowFontScaling: false,
                tabBarAllowFontScaling: false,
                tabBarHideOnKeyboard: true,
                // The default icon box leaves too little height for a Japanese label.
                tabBarIconStyle: { height: 24 },
                tabBarInactiveTintColor: colors.secondaryText,
            }}
        >
            <Tab.Screen
                name="TopTab"
                component={TopNavigator}
                options={{ ...getTabOptions(t("common.tabs.top"), "home"), headerShown: false, popToTopOnBlur: true }}
            />
            <Tab.Screen
                name="Talk"
                component={TalkScreen}
                options={getTabOptions(t("common.tabs.talk"), "chatbubble")}
            />
            <Tab.Screen
                name="Gallery"
                component={GalleryScreen}
                options={getTabOptions(t("common.tabs.gallery"), "images")}
            />
            <Tab.Screen
                name="Create"
                options={{
                    ...getTabOptions(t("common.tabs.create"), "add-circle"),
                    tabBarButton: (props) => <CreateTabButton {...props} />,
                }}
            >
                {() => null}
            </Tab.Screen>
            <Tab.Screen
                name="SettingsTab"
                component={SettingsNavigator}
                options={{ ...getTabOptions(t("common.tabs.settings"), "settings"), headerShown: false }}
            />
        </Tab.Navigator>
    );
}
