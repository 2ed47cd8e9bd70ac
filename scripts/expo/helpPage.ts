import fs from "node:fs";

const PUBLIC_HELP_DIRECTORY = "dev/public/help";

export const HELP_URL_PATH = "/help/index.html";

/** Copies help/ into the preview's public directory, which Expo serves and exports. */
export function copyHelpToPreview(): void {
    fs.rmSync(PUBLIC_HELP_DIRECTORY, { recursive: true, force: true });
    if (fs.existsSync("help")) fs.cpSync("help", PUBLIC_HELP_DIRECTORY, { recursive: true });
}
