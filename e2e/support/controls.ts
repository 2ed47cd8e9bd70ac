import { expect, type Page } from "@playwright/test";
import { tapTarget } from "./touch";

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name, exact: true });
}

/** Waits until the button is enabled, which after an import of several large photos can take a while. */
export async function tapButton(page: Page, name: string | RegExp) {
    await expect(getButton(page, name)).toBeEnabled({ timeout: 30_000 });
    await tapTarget(page, getButton(page, name));
}

/** Finds a tab of the tab bar or of a page. */
export function getTab(page: Page, name: string) {
    return page.getByRole("tab", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
    await tapTarget(page, getTab(page, name));
}
