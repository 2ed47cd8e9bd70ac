import type { ExpoConfig } from "expo/config";
import englishStrings from "./locales/native/en.json";
import packageJson from "./package.json";

const APPLICATION_ID = "app.ippo.steps";
const IDENTITY_DIRECTORY = "./assets/generated/identity";
const ACCENT_COLOR = "#005FC7";
const BACKGROUND_COLOR = "#F2F2F7";

export default {
    name: "Ippo",
    slug: "ippo",
    version: packageJson.version,
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "light",
    primaryColor: ACCENT_COLOR,
    icon: `${IDENTITY_DIRECTORY}/icon.png`,
    locales: { en: "./locales/native/en.json", ja: "./locales/native/ja.json" },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: "1",
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: englishStrings.ios,
    },
    android: {
        package: APPLICATION_ID,
        versionCode: 1,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: `${IDENTITY_DIRECTORY}/adaptive-icon.png`,
            monochromeImage: `${IDENTITY_DIRECTORY}/monochrome-icon.png`,
            backgroundColor: ACCENT_COLOR,
        },
        // Expo's template and libraries declare these, and no feature uses them.
        blockedPermissions: [
            "android.permission.ACCESS_WIFI_STATE",
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.SYSTEM_ALERT_WINDOW",
        ],
    },
    plugins: [
        ["expo-audio", { enableBackgroundPlayback: false }],
        "expo-image-picker",
        ["expo-localization", { supportedLocales: ["en", "ja"], supportsRTL: false }],
        [
            "expo-splash-screen",
            { image: `${IDENTITY_DIRECTORY}/splash-icon.png`, imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
        ],
        "./plugins/withAndroidBackupExclusion.ts",
        "./plugins/withAndroidLightTheme.ts",
        "./plugins/withAndroidPermissionLimits.ts",
        "./plugins/withIosBackupExclusion.ts",
    ],
} satisfies ExpoConfig;
