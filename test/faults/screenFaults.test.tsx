import { fireEvent, screen } from "@testing-library/react-native";
import { MAX_DATABASE_BYTES } from "@/constants/limits";
import { buildCard, buildDatabase, buildPage, buildStepSet, buildVoicedCard, getIds } from "@/test/helpers/builders";
import { openNewCard, openStoredCard, saveCard } from "@/test/helpers/cardEditor";
import { setAppState } from "@/test/helpers/deviceEvents";
import { doubleTapCard, getTileNames, openGallery } from "@/test/helpers/gallery";
import {
    doubleTapButton,
    openTab,
    performAccessibilityAction,
    pressButton,
    typeText,
} from "@/test/helpers/interactions";
import { LOCKED_SETTINGS, PASSCODE } from "@/test/helpers/passcode";
import { readStoredData } from "@/test/helpers/renderApp";
import { chooseStepSetAction, openSaveView } from "@/test/helpers/savedSteps";
import { enterPasscode, openSettings } from "@/test/helpers/settings";
import { buildStepsDatabase, openSteps } from "@/test/helpers/steps";

async function addPage(name) {
    await pressButton("Page menu");
    await pressButton("Add page");
    await typeText("Name", name);
    await pressButton("Add");
}

describe("a card that is saved on a full disk", () => {
    async function saveOnFullDisk() {
        const services = await openNewCard();
        await typeText("Name", "Apple");
        jest.spyOn(services.keyValueStore, "setItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));
        await saveCard(services);
        return services;
    }

    it("is reported in a toast", async () => {
        await saveOnFullDisk();
        expect(screen.getByText("Could not save. Free up space on this device")).toBeOnTheScreen();
    });

    it("shows in Gallery", async () => {
        await saveOnFullDisk();
        expect(getTileNames()).toEqual(["Apple"]);
    });

    it("is stored when the app goes to the background", async () => {
        const services = await saveOnFullDisk();
        await setAppState("background");
        expect((await readStoredData(services, "database")).cards).toHaveLength(1);
    });
});

describe("a step whose media files are missing", () => {
    const database = buildStepsDatabase([buildVoicedCard("Soap")]);
    const getElement = (testId) => screen.getAllByTestId(testId, { includeHiddenElements: true }).at(-1);

    async function failPlayback() {
        const { voicePlayer } = await openSteps({ database });
        voicePlayer.playVoice.mockImplementation((_uri, { onError }) => void Promise.resolve().then(onError));
        await pressButton("Step 1: Soap");
    }

    it("shows a placeholder in the close-up", async () => {
        await openSteps({ database });
        await pressButton("Close-up");
        fireEvent(getElement("card-image"), "error", { nativeEvent: { error: "ENOENT" } });
        expect(getElement("card-viewer")).toContainElement(getElement("missing-image"));
    });

    it("can be completed after its voice fails to play", async () => {
        await failPlayback();
        await pressButton("Finished");
        expect(screen.getByRole("heading", { name: "All done" })).toBeOnTheScreen();
    });
});

describe("a double tap", () => {
    const database = buildDatabase({
        cards: [buildCard("Soap"), buildCard("Towel")],
        stepSets: [buildStepSet("Morning"), buildStepSet("Bedtime")],
    });

    it("on Delete in the card editor returns to Gallery without that card", async () => {
        await openStoredCard("Soap", { database });
        await pressButton("Delete card");
        await doubleTapButton("Delete");
        expect(getTileNames()).toEqual(["Towel"]);
    });

    it("on Delete in the save view deletes one step set", async () => {
        const services = await openSaveView({ database });
        await chooseStepSetAction("Morning", "Delete");
        await doubleTapButton("Delete");
        expect(getIds((await readStoredData(services, "database")).stepSets)).toEqual(["Bedtime"]);
    });

    it("on a template creates one step set", async () => {
        const services = await openSaveView({ database });
        await pressButton("Ready-made steps");
        await doubleTapButton("Wash hands");
        expect((await readStoredData(services, "database")).stepSets).toHaveLength(3);
    });
});

it("leaves a card unchanged that is tapped while the editor of another card opens", async () => {
    const cards = [buildVoicedCard("Soap"), buildVoicedCard("Towel")];
    const services = await openGallery({ database: buildDatabase({ cards }) });
    const secondTile = screen.getByRole("button", { name: "Towel" });
    await doubleTapCard("Soap");
    await performAccessibilityAction(secondTile, "Edit");
    expect(await saveCard(services)).toEqual(cards[1]);
});

it.each([
    ["100 pages", { pages: Array.from({ length: 100 }, (_, index) => buildPage(`Page ${index}`)) }],
    ["1.8 MB", { cards: [buildCard("Soap", { text: "a".repeat(MAX_DATABASE_BYTES - 600) })] }],
])("a page past the limit of %s is refused with a message that names it", async (limit, collections) => {
    await openGallery({ database: buildDatabase(collections) });
    await addPage("School");
    expect(screen.getByText(limit, { exact: false })).toBeOnTheScreen();
});

describe("a name with an emoji, NFD kana and markup shows as typed", () => {
    const name = `🧼か\u3099 "Ａ" {{name}} $t(x) <b>`;

    it("in the confirmation that deletes a page", async () => {
        await openGallery({ database: buildDatabase() });
        await addPage(name);
        await pressButton("Page menu");
        await pressButton("Delete page");
        expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
    });

    it("in the label of a step", async () => {
        await openSteps({ database: buildStepsDatabase([buildCard(name)]) });
        expect(screen.getByRole("button", { name: `Step 1: ${name}` })).toBeOnTheScreen();
    });
});

describe("a pasted card name", () => {
    it("is stored on one line", async () => {
        const services = await openNewCard();
        await typeText("Name", "Wash\r\nyour\thands\n");
        expect(await saveCard(services)).toMatchObject({ nameByLang: { en: "Wash your hands" } });
    });

    it("of 100 KB is refused beside its field", async () => {
        await openNewCard();
        await typeText("Name", "a".repeat(100_000));
        await pressButton("Save");
        expect(screen.getByText(/40 characters/)).toBeOnTheScreen();
    });
});

describe("a render error in unlocked Settings", () => {
    let spies;

    beforeEach(() => {
        spies = [
            jest.spyOn(console, "error").mockImplementation(() => {}),
            jest.spyOn(require("@/screens/settings/InfoRow"), "InfoRow").mockImplementation(() => {
                throw new Error("render failed");
            }),
        ];
    });
    afterEach(() => spies.forEach((spy) => spy.mockRestore()));

    it("locks Settings again", async () => {
        await openSettings({ settings: LOCKED_SETTINGS });
        await enterPasscode(PASSCODE);
        await pressButton(/^About/);
        await pressButton("Try again");
        await openTab("Settings");
        expect(screen.getByText("Enter the passcode")).toBeOnTheScreen();
    });
});
