import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./e2e/support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 9100);

export const PREVIEW_SERVER = {
    command: `npx expo serve dist/preview --port ${port}`,
    port,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
};

export default defineConfig({
    testDir: "e2e",
    testMatch: "**/*.spec.ts",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        locale: "en-US",
        permissions: ["microphone"],
        screenshot: "only-on-failure",
        launchOptions: getChromiumLaunchOptions(),
    },
    webServer: PREVIEW_SERVER,
});
