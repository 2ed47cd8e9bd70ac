import { swipeTarget } from "../touch";
import type { AppDriver } from "./appDriver";
import { openSteps } from "./topStates";
import type { ScreenStates } from "./types";

export async function openEditMode(app: AppDriver) {
    await openSteps(app);
    await app.tapButton(app.t("steps.edit"));
    await app.waitForText(app.t("savedSteps.options.title"));
}

export async function openSavedSteps(app: AppDriver) {
    await openSteps(app);
    await app.tapButton(app.t("savedSteps.title"));
    await app.waitForText(app.t("savedSteps.fromPhotos"));
}

async function openStepSetMenu(app: AppDriver) {
    await openSavedSteps(app);
    await app.tapButtonContaining(app.t("savedSteps.moreActions", { name: "" }));
    await app.waitForText(app.t("savedSteps.duplicate"));
}

async function openStepSetOptions(app: AppDriver) {
    await openEditMode(app);
    await app.tapButton(app.t("savedSteps.options.title"));
    await app.waitForText(app.t("savedSteps.options.coverHint"));
}

async function openNewStepSet(app: AppDriver) {
    await openSavedSteps(app);
    await app.tapButton(app.t("savedSteps.new"));
    await app.waitForText(app.t("steps.addCards"));
}

export const STEP_SET_STATES: ScreenStates = {
    "steps-first-run": {
        storage: "empty",
        async open(app) {
            await openSteps(app);
            await app.waitForText(app.t("savedSteps.emptyTitle"));
        },
    },
    "steps-empty": { open: openNewStepSet },
    "edit-mode": { open: openEditMode },
    "edit-mode-landscape": { viewport: { width: 844, height: 390 }, open: openEditMode },
    "edit-mode-small-phone": { viewport: { width: 320, height: 568 }, open: openEditMode },
    "edit-mode-empty": {
        async open(app) {
            await openNewStepSet(app);
            await app.tapButton(app.t("steps.addCards"));
            await app.waitForText(app.t("stepsEdit.addHint"));
        },
    },
    "step-menu": {
        async open(app) {
            await openEditMode(app);
            await app.tapButton(app.t("steps.step", { number: 2, name: app.getCardName("water-on") }));
            await app.waitForText(app.t("common.moveUp"));
        },
    },
    "saved-steps": { open: openSavedSteps },
    "saved-steps-empty": { storage: "empty", open: openSavedSteps },
    "saved-steps-swiped": {
        async open(app) {
            await openSavedSteps(app);
            await swipeTarget(app.page, app.page.getByText(app.t("common.cardCount", { count: 7 })), { dx: -190 });
            await app.getButton(app.t("common.rename")).waitFor();
        },
    },
    "step-set-menu": { open: openStepSetMenu },
    "rename-dialog": {
        async open(app) {
            await openStepSetMenu(app);
            await app.tapButton(app.t("common.rename"));
            await app.waitForText(app.t("savedSteps.renameTitle"));
        },
    },
    "delete-dialog": {
        async open(app) {
            await openStepSetMenu(app);
            await app.tapButton(app.t("common.delete"));
            await app.waitForText(app.t("savedSteps.deleteMessage"));
        },
    },
    templates: {
        async open(app) {
            await openSavedSteps(app);
            await app.tapButton(app.t("savedSteps.readyMade"));
            await app.waitForText(app.t("common.back"));
        },
    },
    "cover-and-rewards": { open: openStepSetOptions },
    "cover-picker": {
        async open(app) {
            await openStepSetOptions(app);
            await app.tapButtonContaining(app.t("savedSteps.options.chooseCover"));
            await app.waitForText(app.getCardName("yes"));
        },
    },
};
