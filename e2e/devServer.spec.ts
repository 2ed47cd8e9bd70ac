import { spawn, type ChildProcess } from "node:child_process";
import { expect, test } from "@playwright/test";
import { getButton } from "./support/controls";

const PREVIEW_URL = "http://localhost:8082";
const BUNDLE_TIMEOUT_MS = 600_000;

let devServer: ChildProcess;

test.beforeAll(() => {
    devServer = spawn(process.execPath, ["--import", "tsx", "scripts/dev.ts"], { stdio: "ignore" });
});

test.afterAll(() => {
    devServer.kill();
});

test("the development server's preview shows Top", async ({ page }) => {
    test.setTimeout(BUNDLE_TIMEOUT_MS);

    await expect(() => page.goto(PREVIEW_URL)).toPass();

    await expect(getButton(page, "Help")).toBeVisible({ timeout: 60_000 });
});
