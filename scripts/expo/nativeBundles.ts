import fs from "node:fs";
import path from "node:path";

export const PLATFORMS = ["ios", "android"] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
    fileMetadata: Record<Platform, { bundle: string }>;
}

/** `outputDirectory` holds the result of `expo export`. */
export function getBundlePath(outputDirectory: string, platform: Platform): string {
    const metadata: ExportMetadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}
