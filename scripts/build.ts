import fs from "node:fs";
import { findDevelopmentSources, isWebUrl } from "./expo/buildChecks";
import { runExpoExport } from "./expo/expoCli";
import { getBundlePath, PLATFORMS } from "./expo/nativeBundles";

const OUTPUT_DIRECTORY = "dist/native";

function exitWithError(message: string): never {
    console.error(message);
    process.exit(1);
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
    const bundlePath = getBundlePath(OUTPUT_DIRECTORY, platform);
    checkBundleSources(bundlePath);
    console.log(`${platform}: ${(fs.statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
