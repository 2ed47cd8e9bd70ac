import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { buildCards, buildDatabase, buildStepSet, getIds } from "@/test/helpers/builders";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { doubleTapButton, pressButton, typeText } from "@/test/helpers/interactions";
import { turnOnLock } from "@/test/helpers/locks";
import { getDraftFileContents } from "@/test/helpers/pickedMedia";
import { advanceTime, readStoredData } from "@/test/helpers/renderApp";
import { openStepsFromPhotos, pickPhotos } from "@/test/helpers/stepsFromPhotos";

async function openReviewList(options) {
    const services = await openStepsFromPhotos(options);
    await pickPhotos(services, 3);
    return services;
}

async function saveManual(services) {
    await pressButton("Save");
    return readStoredData(services, "database");
}

describe("the review list", () => {
    it("gives a step with a blank name its number", async () => {
        const services = await openReviewList();
        await typeText("Name of step 1", "Sit down");
        await typeText("Name of step 2", " ");
        const { cards } = await saveManual(services);
        expect(cards.map((card) => card.nameByLang)).toEqual([
            { en: "Sit down" },
            { en: "Step 2", ja: "ステップ 2" },
            { en: "Step 3", ja: "ステップ 3" },
        ]);
    });

    it("refuses an overlong name", async () => {
        await openReviewList();
        await typeText("Name of step 2", "a".repeat(41));
        await pressButton("Save");
        expect(screen.getByText("Use up to 40 characters")).toBeOnTheScreen();
    });

    it("focuses the next name on Return", async () => {
        await openReviewList();
        fireEvent(screen.getByLabelText("Name of step 1"), "submitEditing");
        await advanceTime(0);
        expect(TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"]).toBe("Name of step 2");
    });

    it.each(["Move step 1 down", "Move step 2 up"])("moves a photo together with its name on %s", async (label) => {
        const services = await openReviewList();
        await typeText("Name of step 1", "Sit down");
        await pressButton(label);
        const { nameByLang, visualPath } = (await saveManual(services)).cards[1];
        expect([nameByLang.en, services.fileStore.files.get(visualPath)]).toEqual(["Sit down", "1.jpg at 1600"]);
    });

    it("leaves out a removed step", async () => {
        const services = await openReviewList();
        await typeText("Name of step 3", "Rinse");
        await pressButton("Remove step 2");
        await pressButton("Remove");
        const { cards } = await saveManual(services);
        expect(cards.map((card) => card.nameByLang.en)).toEqual(["Step 1", "Rinse"]);
    });

    it("deletes the draft files of a removed step", async () => {
        const services = await openReviewList();
        await pressButton("Remove step 2");
        await pressButton("Remove");
        expect(getDraftFileContents(services)).toEqual([
            "1.jpg at 1600",
            "1.jpg at 1600 at 480",
            "3.jpg at 1600",
            "3.jpg at 1600 at 480",
        ]);
    });
});

describe("Save", () => {
    it("is disabled without steps", async () => {
        await openStepsFromPhotos();
        expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    });

    it("creates a step set and a page, whose name is shortened to the page limit", async () => {
        const services = await openReviewList();
        await typeText("Name of these steps", "a".repeat(40));
        const { cards, pages, stepSets } = await saveManual(services);
        expect([stepSets.at(-1), pages.at(-1)]).toMatchObject([
            { name: "a".repeat(40), cardIds: getIds(cards) },
            { name: "a".repeat(30), cardIds: getIds(cards) },
        ]);
    });

    it("writes the database once", async () => {
        const services = await openReviewList();
        const setItem = jest.spyOn(services.keyValueStore, "setItem");
        await saveManual(services);
        expect(setItem.mock.calls.filter(([key]) => key === "database")).toHaveLength(1);
    });

    it("creates one step set on a double tap", async () => {
        const services = await openReviewList();
        await doubleTapButton("Save");
        const { stepSets } = await readStoredData(services, "database");
        expect(stepSets.map((stepSet) => stepSet.name)).toEqual(["Morning", "Untitled steps"]);
    });

    it("reports no failure on a double tap", async () => {
        await openReviewList();
        await doubleTapButton("Save");
        expect(screen.queryByText("Could not save. Free up space on this device")).toBeNull();
    });

    it("opens the new step set on its first step", async () => {
        await openReviewList();
        await pressButton("Save");
        expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    });

    it("leaves only Top below Steps", async () => {
        await openReviewList();
        await pressButton("Save");
        await pressHardwareBack();
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });

    it("keeps the review list when a limit refuses the save", async () => {
        await openReviewList({
            database: buildDatabase({ cards: buildCards(1998), stepSets: [buildStepSet("Morning")] }),
        });
        await pressButton("Save");
        expect(screen.getByLabelText("Name of step 3")).toBeOnTheScreen();
    });
});

describe("leaving", () => {
    it("deletes the draft files after Discard", async () => {
        const services = await openReviewList();
        await pressHardwareBack();
        await pressButton("Discard");
        expect(getDraftFileContents(services)).toEqual([]);
    });

    it.each(["cardEditLock", "stepsEditLock"])("closes the screen when %s is turned on", async (lock) => {
        await openReviewList();
        await turnOnLock(lock);
        expect(screen.queryByLabelText("Name of step 1")).toBeNull();
    });
});
