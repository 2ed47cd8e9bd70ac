import path from "node:path";
import { defineConfig } from "@playwright/test";
import testConfig, { PREVIEW_SERVER } from "@/playwright.config";

export default defineConfig({
    ...testConfig,
    testDir: ".",
    testMatch: "writeImages.ts",
    timeout: 180_000,
    use: { ...testConfig.use, deviceScaleFactor: 2, actionTimeout: 20_000 },
    webServer: { ...PREVIEW_SERVER, cwd: path.join(__dirname, "../..") },
});
