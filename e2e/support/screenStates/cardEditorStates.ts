import { doubleTap, tapTarget } from "../touch";
import type { AppDriver } from "./appDriver";
import { openGallery } from "./galleryStates";
import type { ScreenStates } from "./types";

const CARD_TEXT = { en: "Snack time", ja: "おやつ" };

async function openNewCard(app: AppDriver) {
    await app.tapTab("create");
    await app.waitForText(app.t("cardEditor.createTitle"));
}

async function openExistingCard(app: AppDriver) {
    await openGallery(app);
    await doubleTap(app.page, app.getButton(app.getCardName("help")));
    await app.waitForText(app.t("cardEditor.editTitle"));
}

async function fillTextCard(app: AppDriver) {
    const { page, t, language } = app;
    await openNewCard(app);
    await app.tapButton(t("cardEditor.sources.text"));
    await page.getByRole("textbox", { name: t("common.name"), exact: true }).fill(CARD_TEXT[language]);
    await page.getByRole("textbox", { name: t("cardEditor.cardText") }).fill(CARD_TEXT[language]);
    await tapTarget(page, page.getByRole("radio", { name: t("cardEditor.colors.yellow") }));
    await page.getByRole("radio", { name: t("cardEditor.colors.yellow"), checked: true }).waitFor();
}

export const CARD_EDITOR_STATES: ScreenStates = {
    "new-card": { open: openNewCard },
    "new-card-error": {
        async open(app) {
            await openNewCard(app);
            await app.tapButton(app.t("common.save"));
            await app.waitForText(app.t("common.nameIssues.blank"));
        },
    },
    "new-card-recording": {
        async open(app) {
            await openNewCard(app);
            await app.tapButton(app.t("recorder.record"));
            await app.waitForText(app.t("recorder.stop"));
        },
    },
    "text-card": { open: fillTextCard },
    "edit-card": { open: openExistingCard },
    "image-library": {
        async open(app) {
            await openNewCard(app);
            await app.tapButton(app.t("cardEditor.sources.imageLibrary"));
            await app.waitForText(app.t("imageLibrary.categories.food"));
        },
    },
    "camera-menu": {
        async open(app) {
            await openNewCard(app);
            await app.tapButton(app.t("cardEditor.sources.camera"));
            await app.waitForText(app.t("cardEditor.takePhoto"));
        },
    },
    "timer-menu": {
        async open(app) {
            await openNewCard(app);
            await app.tapButtonContaining(app.t("cardEditor.timer"));
            await app.waitForText(app.t("cardEditor.timerMessage"));
        },
    },
    "permission-dialog": {
        async open(app) {
            // Granting an empty list denies every permission.
            await app.page.context().clearPermissions();
            await app.page.context().grantPermissions([]);
            await openNewCard(app);
            await app.tapButton(app.t("recorder.record"));
            await app.waitForText(app.t("errors.microphoneDenied"));
        },
    },
    "discard-dialog": {
        async open(app) {
            await fillTextCard(app);
            await app.tapButton(app.t("common.cancel"));
            await app.waitForText(app.t("cardEditor.discardTitle"));
        },
    },
    "delete-card-dialog": {
        async open(app) {
            await openExistingCard(app);
            await app.tapButton(app.t("cardEditor.deleteCard"));
            await app.waitForText(app.t("cardEditor.deleteMessage"));
        },
    },
};
