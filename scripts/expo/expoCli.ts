import { spawnSync } from "node:child_process";

/** Scripts run this file with Node, because the `expo` command needs a shell on Windows. */
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

export function createExpoEnvironment(helpUrl: string): NodeJS.ProcessEnv {
    return { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_HELP_URL: helpUrl };
}

/** Runs `expo export` and exits this process when it fails. */
export function runExpoExport(exportArguments: string[], helpUrl: string): void {
    const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, "export", ...exportArguments], {
        stdio: "inherit",
        env: createExpoEnvironment(helpUrl),
    });
    if (status !== 0) process.exit(status ?? 1);
}
