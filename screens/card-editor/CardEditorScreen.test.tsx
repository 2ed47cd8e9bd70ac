import { screen } from "@testing-library/react-native";
import { buildCard, buildCards, buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import {
    getPreview,
    openNewCard,
    openStoredCard,
    pickFromAlbum,
    recordVoice,
    saveCard,
} from "@/test/helpers/cardEditor";
import { pressHardwareBack, setWindowSize, TABLET_LANDSCAPE_SIZE } from "@/test/helpers/deviceEvents";
import { doubleTapButton, pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { turnOnLock } from "@/test/helpers/locks";
import { getDraftFileContents } from "@/test/helpers/pickedMedia";
import { readStoredData } from "@/test/helpers/renderApp";
import { openEditMode } from "@/test/helpers/stepsEdit";

const database = buildDatabase({
    cards: [buildCard("Milk"), buildVoicedCard("Apple", { timerSeconds: 60 })],
    stepSets: [buildStepSet("Morning", ["Apple"])],
});

describe("names", () => {
    it.each([
        ["", "Enter a name"],
        ["\u3000 ", "Enter a name"],
        ["a".repeat(41), "Use up to 40 characters"],
    ])("refuses the name %j", async (name, expectedMessage) => {
        await openNewCard();
        await typeText("Name", name);
        await pressButton("Save");
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it("stores the trimmed name of each language", async () => {
        const services = await openNewCard();
        await typeText("Name", " Apple ");
        await typeText("In Japanese", "りんご\u3000");
        expect((await saveCard(services)).nameByLang).toEqual({ en: "Apple", ja: "りんご" });
    });

    it("stores Name in the card language", async () => {
        const services = await openNewCard({ settings: { cardLanguage: "ja" } });
        await typeText("Name", "りんご");
        expect((await saveCard(services)).nameByLang).toEqual({ ja: "りんご" });
    });

    it("accepts the name of another card", async () => {
        const services = await openNewCard({ database });
        await typeText("Name", "Milk");
        expect((await saveCard(services)).nameByLang).toEqual({ en: "Milk" });
    });

    it("shows the typed name in the preview", async () => {
        await openNewCard();
        await typeText("Name", "{{x}} $t(x) <b>");
        expect(getPreview().getByText("{{x}} $t(x) <b>")).toBeOnTheScreen();
    });

    it("keeps the draft when the device rotates", async () => {
        const services = await openNewCard();
        await typeText("Name", "Apple");
        setWindowSize(TABLET_LANDSCAPE_SIZE);
        expect((await saveCard(services)).nameByLang).toEqual({ en: "Apple" });
    });
});

describe("timer", () => {
    it.each([
        ["10 seconds", 10],
        ["30 minutes", 1800],
        ["None", null],
    ])("stores the choice %s", async (label, expectedSeconds) => {
        const services = await openStoredCard("Apple", { database });
        await pressButton("Timer, 1 minute");
        await pressControl("radio", label);
        expect((await saveCard(services)).timerSeconds).toBe(expectedSeconds);
    });
});

describe("Save", () => {
    it("changes only the edited field of a stored card", async () => {
        const services = await openStoredCard("Apple", { database });
        await typeText("Name", "Pear");
        expect(await saveCard(services)).toEqual({
            ...database.cards[1],
            nameByLang: { en: "Pear" },
            updatedAt: expect.any(String),
        });
    });

    it("returns to the previous screen after an edit", async () => {
        await openStoredCard("Apple", { database });
        await typeText("Name", "Pear");
        await pressButton("Save");
        expect(screen.getByRole("button", { name: "Pear" })).toBeOnTheScreen();
    });

    it("returns to the canvas with a card that was started there", async () => {
        await openEditMode({ database });
        await pressButton("New card");
        await typeText("Name", "Pear");
        await pressButton("Save");
        expect(screen.getByRole("button", { name: "Step 2: Pear" })).toBeOnTheScreen();
    });

    it("creates one card on a double tap", async () => {
        const services = await openNewCard();
        await typeText("Name", "Apple");
        await doubleTapButton("Save");
        expect((await readStoredData(services, "database")).cards).toHaveLength(1);
    });

    it("names the card limit", async () => {
        await openNewCard({ database: buildDatabase({ cards: buildCards(2000) }) });
        await typeText("Name", "Apple");
        await pressButton("Save");
        expect(screen.getByText("You can keep up to 2,000 cards")).toBeOnTheScreen();
    });
});

describe("a failed save", () => {
    async function failSave() {
        const services = await openNewCard();
        await typeText("Name", "Apple");
        await pickFromAlbum(services);
        jest.spyOn(services.fileStore, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
        await saveCard(services);
        return services;
    }

    it("shows a message", async () => {
        await failSave();
        expect(screen.getByText("Could not save. Free up space on this device")).toBeOnTheScreen();
    });

    it("keeps the draft for the next Save", async () => {
        const services = await failSave();
        const card = await saveCard(services);
        expect(services.fileStore.files.get(card.visualPath)).toBe("photo.jpg at 1600");
    });
});

describe.each([
    ["Cancel", () => pressButton("Cancel")],
    ["Android's Back", pressHardwareBack],
])("leaving with %s", (_control, leaveEditor) => {
    it("closes an unchanged editor at once", async () => {
        await openStoredCard("Apple", { database });
        await leaveEditor();
        expect(screen.getByRole("button", { name: "Milk" })).toBeOnTheScreen();
    });

    it("asks first when there are unsaved changes", async () => {
        await openNewCard();
        await typeText("Name", "Apple");
        await leaveEditor();
        expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    });
});

describe("the unsaved-changes question", () => {
    it.each([
        ["visual", (services) => pickFromAlbum(services)],
        ["voice", () => pressButton("Delete voice")],
        ["pages", () => pressControl("checkbox", "My cards")],
    ])("is asked after a change to the %s", async (_field, changeField) => {
        const services = await openStoredCard("Apple", { database });
        await changeField(services);
        await pressButton("Cancel");
        expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    });

    it("keeps the draft on Keep editing", async () => {
        await openNewCard();
        await typeText("Name", "Apple");
        await pressButton("Cancel");
        await pressButton("Keep editing");
        expect(getPreview().getByText("Apple")).toBeOnTheScreen();
    });

    it("leaves the stored card unchanged on Discard", async () => {
        const services = await openStoredCard("Apple", { database });
        await typeText("Name", "Pear");
        await pressButton("Cancel");
        await pressButton("Discard");
        expect(await readStoredData(services, "database")).toEqual(database);
    });

    it("deletes the draft files on Discard", async () => {
        const services = await openNewCard();
        await pickFromAlbum(services);
        await recordVoice();
        await pressButton("Cancel");
        await pressButton("Discard");
        expect(getDraftFileContents(services)).toEqual([]);
    });
});

describe("the card edit lock", () => {
    it("closes an open editor that has changes", async () => {
        await openStoredCard("Apple", { database });
        await typeText("Name", "Pear");
        await turnOnLock("cardEditLock");
        expect(screen.getByRole("button", { name: "Apple" })).toBeOnTheScreen();
    });

    it("says why the editor closed", async () => {
        await openNewCard();
        await turnOnLock("cardEditLock");
        expect(screen.getByText("Card editing is locked")).toBeOnTheScreen();
    });
});
