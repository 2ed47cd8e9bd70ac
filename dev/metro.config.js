const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

// As in the root config, so that the preview evaluates modules in the same order as a phone.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(
    { ...config, watchFolders: [repositoryRoot] },
    {
        input: path.join(repositoryRoot, "app/global.css"),
        configPath: path.join(repositoryRoot, "tailwind.config.ts"),
        disableTypeScriptGeneration: true,
    },
);
