import fs from "node:fs";

const PUBLIC_HELP_DIRECTORY = "dev/public/help";

export const HELP_PAGE_PATHS = { en: "help/index.html", ja: "help/ja.html" };
export const HELP_URL_PATH = `/${HELP_PAGE_PATHS.en}`;

/** Copies help/ into the preview's public directory, which Expo serves and exports. */
export function copyHelpToPreview(): void {
    fs.rmSync(PUBLIC_HELP_DIRECTORY, { recursive: true, force: true });
    fs.cpSync("help", PUBLIC_HELP_DIRECTORY, { recursive: true });
}
