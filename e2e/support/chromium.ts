import fs from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

function findChromiumOnPath(): string {
    const executablePath = (process.env.PATH ?? "")
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find((candidatePath) => fs.existsSync(candidatePath));
    if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
    return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
    return {
        executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
        args: [
            "--use-fake-device-for-media-stream",
            // A phone plays without a prior tap, for example during a long press.
            "--autoplay-policy=no-user-gesture-required",
            "--disable-background-networking",
            "--disable-component-update",
            "--disable-sync",
        ],
    };
}
