import { PRIMARY_FINGER_ID, startLongPress } from "../touch";
import type { AppDriver } from "./appDriver";
import type { ScreenStates } from "./types";

const SEARCH_QUERY = { en: "hands", ja: "てを" };

export async function openGallery(app: AppDriver) {
    await app.tapTab("gallery");
    await app.waitForText(app.getCardName("yes"));
}

async function openPageMenu(app: AppDriver) {
    await openGallery(app);
    await app.tapButton(app.t("gallery.pageMenu"));
    await app.waitForText(app.t("pageMenu.addPage"));
}

async function openOrganizeMode(app: AppDriver) {
    await openPageMenu(app);
    await app.tapButton(app.t("gallery.organizeCards"));
    await app.waitForText(app.t("gallery.organizeHint"));
}

async function searchCards(app: AppDriver, query: string) {
    await openGallery(app);
    await app.tapButton(app.t("gallery.searchCards"));
    await app.page.getByRole("searchbox").fill(query);
}

/** Runs in the page. Makes the search for `query` throw while it renders, and mutes the report of that error. */
function injectRenderError(query: string) {
    const originalNormalize = String.prototype.normalize;
    // eslint-disable-next-line no-extend-native
    String.prototype.normalize = function (form?: string) {
        if (String(this) === query) throw new Error(`Injected error for query "${query}"`);
        return originalNormalize.call(this, form);
    };
    console.error = () => {};
    window.addEventListener("error", (event) => event.preventDefault());
}

export const GALLERY_STATES: ScreenStates = {
    talk: {
        async open(app) {
            await app.tapTab("talk");
            await app.waitForText(app.getCardName("yes"));
        },
        listLearnerButtons: (app) => [app.getCardName("yes")],
    },
    gallery: { open: openGallery, listLearnerButtons: (app) => [app.getCardName("yes")] },
    "gallery-first-run": { storage: "empty", open: openGallery },
    "gallery-six-columns-no-names": { settings: { cardsPerRow: 6, textPosition: "hidden" }, open: openGallery },
    "gallery-drag": {
        async open(app) {
            await openGallery(app);
            const touchscreen = await startLongPress(app.page, app.getButton(app.getCardName("help")));
            await touchscreen.dragFinger(PRIMARY_FINGER_ID, { x: 230, y: 370 });
            await app.page.getByTestId("copy-pad").waitFor();
        },
    },
    "gallery-search": {
        async open(app) {
            await searchCards(app, SEARCH_QUERY[app.language]);
            await app.waitForText(app.getCardName("wash-hands"));
        },
    },
    "gallery-search-no-results": {
        async open(app) {
            await searchCards(app, "xyz");
            await app.waitForText(app.t("gallery.noMatchTitle"));
        },
    },
    crash: {
        async open(app) {
            await app.page.evaluate(injectRenderError, "crash");
            await searchCards(app, "crash");
            await app.waitForText(app.t("errors.crashMessage"));
        },
    },
    "gallery-empty-page": {
        async open(app) {
            await openPageMenu(app);
            await app.tapButton(app.t("pageMenu.addPage"));
            await app.page.getByRole("textbox").fill(app.getCardName("play"));
            await app.tapButton(app.t("common.add"));
            await app.waitForText(app.t("common.emptyPageTitle"));
        },
    },
    "gallery-organize": { open: openOrganizeMode },
    "card-menu": {
        async open(app) {
            await openOrganizeMode(app);
            await app.tapButton(app.getCardName("help"));
            await app.waitForText(app.t("gallery.moveToPage"));
        },
    },
    "page-menu": { open: openPageMenu },
    "add-page-dialog-error": {
        async open(app) {
            await openPageMenu(app);
            await app.tapButton(app.t("pageMenu.addPage"));
            await app.tapButton(app.t("common.add"));
            await app.waitForText(app.t("common.nameIssues.blank"));
        },
    },
};
