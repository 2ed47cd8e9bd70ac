const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A production bundle inlines this variable, which is not otherwise part of Metro's cache key.
config.cacheVersion = `helpUrl=${process.env.EXPO_PUBLIC_HELP_URL}`;

module.exports = withNativeWind(config, {
    input: "./app/global.css",
    // The default of 14 would turn Tailwind's 4-point spacing scale into 3.5 points.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
