const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A directory may import only from the directories listed after it. */
const LAYERS = ["app", "screens", "components", "hooks", "stores", "storage", "services", "models"];
const LEAF_DIRECTORIES = ["theme", "constants", "locales", "assets"];
const PRODUCTION_DIRECTORIES = [...LAYERS, ...LEAF_DIRECTORIES];
const TEST_FILES = ["**/*.test.{ts,tsx}"];
const HERMES_MESSAGE = "Hermes does not implement this API.";

const importZones = [
    ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
    { target: LEAF_DIRECTORIES, from: LAYERS },
    { target: PRODUCTION_DIRECTORIES.filter((directory) => directory !== "services"), from: "services/device" },
    { target: [...PRODUCTION_DIRECTORIES, "index.ts"], from: ["dev", "test", "e2e", "bench", "scripts"] },
];

module.exports = defineConfig([
    globalIgnores(["dist", "android", "ios", "assets/generated", "**/.expo", "test-results", "playwright-report"]),
    expoConfig,
    {
        files: ["**/*.{ts,tsx}"],
        rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/no-non-null-assertion": "error" },
    },
    {
        files: ["index.ts", ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)],
        ignores: TEST_FILES,
        rules: {
            "import/no-restricted-paths": ["error", { zones: importZones }],
            "no-console": "error",
            "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
            "no-restricted-properties": [
                "error",
                { property: "toSorted", message: HERMES_MESSAGE },
                { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
                { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
                { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
            ],
        },
    },
    {
        files: ["models/**/*.ts"],
        rules: {
            "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*"] }],
        },
    },
    {
        files: ["**/*.config.{js,ts}", "plugins/**", "test/**", ...TEST_FILES],
        languageOptions: { globals: { __dirname: "readonly" } },
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
]);
