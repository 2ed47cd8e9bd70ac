import type { Page } from "@playwright/test";
import { FILE_URL_PREFIX } from "@/dev/services/fileStore";

export interface PlayCall {
    type: "audio" | "video";
    /** The file store path, such as `media/Apple-3.m4a`. */
    path: string;
    isMuted: boolean;
}

declare global {
    interface Window {
        playCalls: PlayCall[];
    }
}

/** Must run before the page loads. `launchApp` calls it. */
export async function recordPlayCalls(page: Page) {
    await page.addInitScript((fileUrlPrefix) => {
        const originalPlay = HTMLMediaElement.prototype.play;
        window.playCalls = [];
        HTMLMediaElement.prototype.play = function () {
            window.playCalls.push({
                type: this instanceof HTMLVideoElement ? "video" : "audio",
                path: decodeURI(this.src).replace(location.origin + fileUrlPrefix, ""),
                isMuted: this.muted,
            });
            return originalPlay.call(this);
        };
    }, FILE_URL_PREFIX);
}

/** Lists the calls of `HTMLMediaElement.play()` since the last page load. Use it with `expect.poll`. */
export function getPlayCalls(page: Page): Promise<PlayCall[]> {
    return page.evaluate(() => window.playCalls);
}
