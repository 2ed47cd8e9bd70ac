import { expect, type Page } from "@playwright/test";
import { tap } from "./touch";

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name, exact: true });
}

/** Waits until the button is enabled, which after an import of several large photos can take a while. */
export async function tapButton(page: Page, name: string | RegExp) {
    await expect(getButton(page, name)).toBeEnabled({ timeout: 30_000 });
    await tap(page, getButton(page, name));
}

export async function openTab(page: Page, name: string) {
    await tap(page, page.getByRole("tab", { name, exact: true }));
}
