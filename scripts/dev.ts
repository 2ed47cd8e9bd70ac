import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import os from "node:os";
import { createExpoEnvironment, EXPO_CLI_PATH } from "./expo/expoCli";
import { copyHelpToPreview, HELP_URL_PATH } from "./expo/helpPage";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const PARENT_POLL_INTERVAL_MS = 1000;

function getLanAddress(): string {
    const interfaces = Object.values(os.networkInterfaces()).flat();
    return interfaces.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";
}

// Expo reads the same variable, for computers with several network interfaces.
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || getLanAddress();
const helpUrl = `http://${host}:${PREVIEW_PORT}${HELP_URL_PATH}`;
const servers: ChildProcess[] = [];

function stopServers(): void {
    servers.forEach((server) => server.kill());
}

function startServer(projectRoot: string, port: number, stdio: StdioOptions): void {
    const server = spawn(process.execPath, [EXPO_CLI_PATH, "start", projectRoot, "--port", String(port)], {
        stdio,
        env: createExpoEnvironment(helpUrl),
    });
    server.on("exit", (exitCode) => {
        process.exitCode ??= exitCode ?? 0;
        stopServers();
    });
    server.stdout?.pipe(process.stdout);
    servers.push(server);
}

for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(event, stopServers);

// A signal to npm ends only the shell that started this script, which shows here as a new parent process.
const parentProcessId = process.ppid;
setInterval(() => {
    if (process.ppid !== parentProcessId) stopServers();
}, PARENT_POLL_INTERVAL_MS).unref();

copyHelpToPreview();
// Only the phone server gets the terminal, for its QR code and key commands.
startServer(".", PHONE_PORT, "inherit");
startServer("dev", PREVIEW_PORT, ["ignore", "pipe", "inherit"]);

console.log(`
  Phone app (Expo Go)   exp://${host}:${PHONE_PORT}
  Browser preview       http://localhost:${PREVIEW_PORT}
  Help page             ${helpUrl}
`);
