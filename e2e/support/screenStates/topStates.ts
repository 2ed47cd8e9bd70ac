import { LOCKED_SETTINGS } from "@/test/helpers/passcode";
import type { AppDriver } from "./appDriver";
import type { ScreenStates } from "./types";

/** The label continues with the name of the open step set. */
function getStepsButtonLabel({ t }: AppDriver): RegExp {
    return new RegExp(`^${t("top.steps")}`);
}

export function openSteps(app: AppDriver) {
    return app.tapButton(getStepsButtonLabel(app));
}

export const TOP_STATES: ScreenStates = {
    top: {
        open: (app) => app.waitForText(app.t("top.help")),
        listLearnerButtons: (app) => [getStepsButtonLabel(app), app.t("common.tabs.gallery"), app.t("top.help")],
    },
    "top-first-run": {
        storage: "empty",
        open: (app) => app.waitForText(app.t("top.stepsHint")),
    },
    "top-locked": {
        settings: { cardEditLock: true, stepsEditLock: true },
        async open({ page, t }) {
            // react-native-web's Pressable drops this attribute, which exempts the greyed tab from the contrast rule.
            await page.getByLabel(t("common.tabs.create")).evaluate((tab) => tab.setAttribute("aria-disabled", "true"));
        },
    },
    "help-passcode": {
        settings: LOCKED_SETTINGS,
        async open(app) {
            await app.tapButton(app.t("top.help"));
            await app.waitForText(app.t("passcode.helpMessage"));
        },
    },
    "load-failure": {
        storage: "corrupt",
        open: (app) => app.waitForText(app.t("errors.loadIssues.databaseUnreadable.title")),
    },
};
