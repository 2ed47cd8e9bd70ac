const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
    input: "./app/global.css",
    // The default of 14 would turn Tailwind's 4-point spacing scale into 3.5 points.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
