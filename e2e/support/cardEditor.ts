import { expect, type Page } from "@playwright/test";
import { getButton, tapButton } from "./controls";
import { chooseMediaFiles } from "./mediaFiles";
import { tapTarget } from "./touch";

export async function openNewCard(page: Page, name: string) {
    await tapTarget(page, page.getByLabel("Create a card").last());
    await page.getByRole("textbox", { name: "Name", exact: true }).fill(name);
}

export async function pickFromAlbum(page: Page, ...fileNames: string[]) {
    await chooseMediaFiles(page, getButton(page, "Album"), ...fileNames);
}

/** Records Chromium's fake microphone until the elapsed time shows at least `durationSeconds`. */
export async function recordVoice(page: Page, durationSeconds = 1) {
    async function readElapsedSeconds() {
        const status = await page.getByText(/^Recording, /).innerText();
        return Number(/0:(\d\d)/.exec(status)?.[1]);
    }

    await tapButton(page, "Record");
    await expect
        .poll(readElapsedSeconds, { intervals: [200], timeout: 20_000 })
        .toBeGreaterThanOrEqual(durationSeconds);
    await tapButton(page, "Stop");
}
