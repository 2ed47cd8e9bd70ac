import fs from "node:fs";
import path from "node:path";
import { findDevelopmentSources, isWebUrl } from "./expo/buildChecks";
import { runExpoExport } from "./expo/expoCli";

const OUTPUT_DIRECTORY = "dist/native";
const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
    fileMetadata: Record<Platform, { bundle: string }>;
}

function exitWithError(message: string): never {
    console.error(message);
    process.exit(1);
}

function getBundlePath(platform: Platform): string {
    const metadata: ExportMetadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
    return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkBundleSources(bundlePath: string): void {
    const sourceMap: { sources: string[] } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
    const developmentSources = findDevelopmentSources(sourceMap.sources);
    if (developmentSources.length > 0) {
        exitWithError(`${bundlePath} contains development code: ${developmentSources.join(", ")}`);
    }
}

if (fs.existsSync(".env")) process.loadEnvFile();

const helpUrl = process.env.EXPO_PUBLIC_HELP_URL ?? "";
if (!isWebUrl(helpUrl)) {
    exitWithError(
        `EXPO_PUBLIC_HELP_URL is "${helpUrl}". Set it, in the environment or in .env, to the http(s) URL of the ` +
            "published help/index.html. See docs/release.md.",
    );
}

runExpoExport(["--source-maps", "--output-dir", OUTPUT_DIRECTORY], helpUrl);

for (const platform of PLATFORMS) {
    const bundlePath = getBundlePath(platform);
    checkBundleSources(bundlePath);
    console.log(`${platform}: ${(fs.statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
