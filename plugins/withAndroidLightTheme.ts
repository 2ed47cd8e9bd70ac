import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";

/** On Android `userInterfaceStyle` has no effect without expo-system-ui, and the default theme follows dark mode. */
const withAndroidLightTheme: ConfigPlugin = (config) =>
    withAndroidStyles(config, (modConfig) => {
        const appTheme = modConfig.modResults.resources.style?.find((style) => style.$.name === "AppTheme");
        if (!appTheme) throw new Error("styles.xml does not define AppTheme");
        appTheme.$.parent = "Theme.AppCompat.Light.NoActionBar";

        // Text cursors and selection handles take colorAccent, which is teal by default.
        modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
            add: true,
            parent: AndroidConfig.Styles.getAppThemeGroup(),
            name: "colorAccent",
            value: "@color/colorPrimary",
        });
        return modConfig;
    });

export default withAndroidLightTheme;
