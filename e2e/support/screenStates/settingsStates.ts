import { LOCKED_SETTINGS } from "@/test/helpers/passcode";
import { tapTarget } from "../touch";
import type { AppDriver } from "./appDriver";
import type { ScreenStates } from "./types";

const WRONG_PASSCODE = "9876";

async function openSettingsRow(app: AppDriver, rowLabel: string, expectedText: string) {
    await app.tapTab("settings");
    await app.tapButtonContaining(rowLabel);
    await app.waitForText(expectedText);
}

function openPageManager(app: AppDriver) {
    return openSettingsRow(app, app.t("common.pages"), app.t("settings.managerHint"));
}

function openResetDialog(app: AppDriver) {
    return openSettingsRow(app, app.t("settings.reset.label"), app.t("settings.reset.firstTitle"));
}

export const SETTINGS_STATES: ScreenStates = {
    settings: {
        async open(app) {
            await app.tapTab("settings");
            await app.waitForText(app.t("settings.soundOn"));
        },
    },
    "settings-choice-menu": {
        open: (app) => openSettingsRow(app, app.t("settings.stepsLayout"), app.t("settings.stepsLayoutHint")),
    },
    "page-manager": { open: openPageManager },
    "page-manager-menu": {
        async open(app) {
            await openPageManager(app);
            await app.tapButtonContaining(app.t("common.cardCount", { count: 20 }));
            await app.waitForText(app.t("common.moveDown"));
        },
    },
    "step-set-manager": {
        open: (app) => openSettingsRow(app, app.t("settings.stepNames"), app.t("settings.managerHint")),
    },
    "step-set-manager-empty": {
        storage: "empty",
        open: (app) => openSettingsRow(app, app.t("settings.stepNames"), app.t("settings.noStepNamesMessage")),
    },
    "lock-everything": {
        open: (app) =>
            openSettingsRow(app, app.t("settings.lockEverything.title"), app.t("settings.lockEverything.confirm")),
    },
    "set-passcode": {
        async open(app) {
            await app.tapTab("settings");
            await tapTarget(app.page, app.page.getByRole("switch", { name: app.t("settings.settingsLock") }));
            await app.waitForText(app.t("passcode.chooseTitle"));
        },
    },
    "enter-passcode": {
        settings: LOCKED_SETTINGS,
        async open(app) {
            await app.tapTab("settings");
            await app.waitForText(app.t("passcode.enterTitle"));
        },
    },
    "passcode-lockout": {
        settings: { ...LOCKED_SETTINGS, failedAttempts: 4 },
        async open(app) {
            await app.tapTab("settings");
            for (const digit of WRONG_PASSCODE) await app.tapButton(digit);
            await app.waitForText(app.t("passcode.lockoutTitle"));
        },
    },
    about: { open: (app) => openSettingsRow(app, app.t("about.title"), app.t("about.privacy")) },
    "reset-dialog": { open: openResetDialog },
    "reset-final-dialog": {
        async open(app) {
            await openResetDialog(app);
            await app.tapButton(app.t("settings.reset.firstConfirm"));
            const confirmLabel = app.t("settings.reset.finalConfirm");
            await app.page.getByRole("button", { name: confirmLabel, exact: true, disabled: false }).waitFor();
        },
    },
};
