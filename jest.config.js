const TRANSFORMED_PACKAGE_PREFIXES = [
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@shopify/flash-list",
    "nativewind",
    "toastify-react-native",
];

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
        modulePathIgnorePatterns: ["<rootDir>/dist/"],
        setupFiles: ["react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["<rootDir>/test/setup/mockNativeLibraries.ts"],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`],
        moduleNameMapper: {
            "\\.css$": "<rootDir>/test/setup/emptyModule.ts",
            "^@/(.*)$": "<rootDir>/$1",
            // Metro resolves this entry to src/. The prebuilt copy would load a second gesture-handler instance.
            "^react-native-gesture-handler/ReanimatedSwipeable$":
                "react-native-gesture-handler/src/components/ReanimatedSwipeable",
        },
    };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000, workerIdleMemoryLimit: "1GB" };
