import type { Page } from "@playwright/test";
import { createI18n } from "@/locales/createI18n";
import type { Language } from "@/models/language";
import { getStarterCard } from "@/models/stepSetTemplate";
import { getButton, tapButton } from "../controls";
import { tapTarget } from "../touch";

type TabName = "top" | "talk" | "gallery" | "create" | "settings";

/** Operates the app in `page` by its labels in `language`. */
export function createAppDriver(page: Page, language: Language) {
    const { t } = createI18n(language);

    return {
        page,
        t,
        language,
        getCardName: (starterId: string) => getStarterCard(starterId)[language],
        getButton: (label: string) => getButton(page, label),
        tapButton: (label: string | RegExp) => tapButton(page, label),

        /** Taps the first button whose label contains `text`, such as a row whose label also holds its value. */
        tapButtonContaining: (text: string) => tapTarget(page, page.getByRole("button", { name: text }).first()),

        tapTab: (tabName: TabName) =>
            tapTarget(page, page.getByLabel(t(`common.tabs.${tabName}`), { exact: true }).last()),

        /** Waits until `text` is visible, as the content or as the label of an element. */
        async waitForText(text: string) {
            const elements = page.getByText(text, { exact: true }).or(page.getByLabel(text, { exact: true }));
            await elements.filter({ visible: true }).first().waitFor();
        },
    };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
