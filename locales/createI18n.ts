import { createInstance } from "i18next";
import { en } from "./en";
import { ja } from "./ja";

const resources = { en: { translation: en }, ja: { translation: ja } };

declare module "i18next" {
    interface CustomTypeOptions {
        resources: typeof resources.en;
    }
}

export function createI18n(language: keyof typeof resources) {
    const i18n = createInstance();
    // With inline resources, `init` completes synchronously. React Native renders no HTML, so nothing is escaped.
    void i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
    return i18n;
}
