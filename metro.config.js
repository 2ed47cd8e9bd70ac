const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A production bundle inlines this variable, which is not otherwise part of Metro's cache key.
config.cacheVersion = `helpUrl=${process.env.EXPO_PUBLIC_HELP_URL}`;

// Metro resolves these subpaths to their CommonJS builds, which are larger and bundle a second react-hook-form.
const ES_MODULE_SUBPATHS = ["zod/mini", "@hookform/resolvers/zod"];

config.resolver.resolveRequest = (context, moduleName, platform) => {
    const mainFields = ES_MODULE_SUBPATHS.includes(moduleName) ? ["module"] : context.mainFields;
    return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

module.exports = withNativeWind(config, {
    input: "./app/global.css",
    // The default of 14 would turn Tailwind's 4-point spacing scale into 3.5 points.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
