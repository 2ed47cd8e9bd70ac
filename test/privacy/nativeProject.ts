import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createExpoEnvironment, EXPO_CLI_PATH } from "@/scripts/expo/expoCli";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "plugins", "locales/native", "assets/generated/identity"];

/** Runs `expo prebuild` in a temporary directory before the enclosing suite, and deletes the directory after it. */
export function setUpNativeProject(platform) {
    let projectRoot;

    beforeAll(() => {
        projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "ippo-prebuild-"));
        for (const input of PREBUILD_INPUTS) {
            fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
        }
        fs.symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectRoot, "node_modules"), "junction");
        execFileSync(process.execPath, [EXPO_CLI_PATH, "prebuild", "--no-install", "--platform", platform], {
            cwd: projectRoot,
            env: createExpoEnvironment(""),
            stdio: "pipe",
        });
    });

    afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

    return { readFile: (relativePath) => fs.readFileSync(path.join(projectRoot, platform, relativePath), "utf8") };
}
