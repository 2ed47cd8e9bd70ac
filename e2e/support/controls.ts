import type { Page } from "@playwright/test";
import { tap } from "./touch";

export function getButton(page: Page, name: string) {
    return page.getByRole("button", { name, exact: true });
}

export async function tapButton(page: Page, name: string) {
    await tap(page, getButton(page, name));
}

export async function openTab(page: Page, name: string) {
    await tap(page, page.getByRole("tab", { name, exact: true }));
}
