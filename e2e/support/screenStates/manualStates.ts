import path from "node:path";
import { chooseMediaFiles } from "../mediaFiles";
import type { AppDriver } from "./appDriver";
import { openEditMode, openSavedSteps } from "./stepSetStates";
import type { ScreenStates } from "./types";

const IMAGE_DIRECTORY = path.join(__dirname, "../../../assets/generated/full");
const PHOTO_STARTER_IDS = ["shirt", "socks", "bag", "shoes"];
const STEP_SET_NAME = { en: "Going out", ja: "おでかけ" };

async function openStepsFromPhotos(app: AppDriver) {
    await openSavedSteps(app);
    await app.tapButton(app.t("savedSteps.fromPhotos"));
    await app.waitForText(app.t("stepsFromPhotos.emptyTitle"));
}

/** Picks starter images as if they were photos in the album, and names the steps. */
async function importPhotos(app: AppDriver) {
    const { page, t, language } = app;
    await openStepsFromPhotos(app);
    const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        app.tapButton(t("cardEditor.sources.album")),
    ]);
    await fileChooser.setFiles(PHOTO_STARTER_IDS.map((starterId) => path.join(IMAGE_DIRECTORY, `${starterId}.png`)));

    for (const [index, starterId] of PHOTO_STARTER_IDS.entries()) {
        const nameField = page.getByLabel(t("stepsFromPhotos.stepName", { stepNumber: index + 1 }));
        await nameField.fill(app.getCardName(starterId));
    }
    const stepSetNameField = page.getByLabel(t("stepsFromPhotos.stepSetName"));
    await stepSetNameField.fill(STEP_SET_NAME[language]);
    await stepSetNameField.blur();
}

export const MANUAL_STATES: ScreenStates = {
    "steps-from-photos": { open: importPhotos },
    "steps-from-photos-empty": { open: openStepsFromPhotos },
    "steps-from-photos-refused-file": {
        async open(app) {
            await openStepsFromPhotos(app);
            await chooseMediaFiles(app.page, app.getButton(app.t("cardEditor.sources.album")), "movie-61s.mp4");
            await app.waitForText(app.t("stepsFromPhotos.refusedTitle", { count: 1 }));
        },
    },
    "record-voices-offer": {
        async open(app) {
            await importPhotos(app);
            await app.tapButton(app.t("common.save"));
            await app.waitForText(app.t("recordVoices.notNow"));
        },
    },
    "record-voices": {
        settings: { openStepSetId: "Get dressed" },
        async open(app) {
            await openEditMode(app);
            await app.tapButton(app.t("stepsEdit.recordVoices"));
            await app.waitForText(app.t("recordVoices.hint"));
        },
    },
    "record-voices-empty": {
        async open(app) {
            await openEditMode(app);
            await app.tapButton(app.t("stepsEdit.recordVoices"));
            await app.waitForText(app.t("recordVoices.emptyTitle"));
        },
    },
};
