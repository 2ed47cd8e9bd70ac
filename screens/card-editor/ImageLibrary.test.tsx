import { screen } from "@testing-library/react-native";
import { getPreview, openNewCard, saveCard } from "@/test/helpers/cardEditor";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { pressButton, pressControl, REPEAT_PRESS_INTERVAL_MS, typeText } from "@/test/helpers/interactions";
import { advanceTime } from "@/test/helpers/renderApp";

async function openImageLibrary() {
    await openNewCard();
    await pressButton("Pictures");
}

async function selectImage(name) {
    await pressButton("Pictures");
    await typeText("Search pictures", name);
    await pressButton(name);
    await advanceTime(REPEAT_PRESS_INTERVAL_MS);
}

describe("browsing", () => {
    it("does not load the catalog before Pictures opens", async () => {
        const loadImageCatalog = jest.spyOn(require("@/models/imageCatalog"), "loadImageCatalog");
        await openNewCard();
        expect(loadImageCatalog).not.toHaveBeenCalled();
    });

    it("shows the images of the selected category", async () => {
        await openImageLibrary();
        await pressControl("tab", "Animals");
        expect(screen.getByRole("button", { name: "dog" })).toBeOnTheScreen();
    });

    it.each(["DOG", "いぬ", "イヌ"])("searches every category for %s", async (query) => {
        await openImageLibrary();
        await typeText("Search pictures", query);
        expect(screen.getByRole("button", { name: "dog" })).toBeOnTheScreen();
    });

    it("shows the empty state when nothing matches", async () => {
        await openImageLibrary();
        await typeText("Search pictures", "qqqq");
        expect(screen.getByText("No pictures found")).toBeOnTheScreen();
    });

    it.each([
        ["Back", () => pressButton("Back")],
        ["Android's Back", pressHardwareBack],
    ])("returns to the draft on %s", async (_control, closeImageLibrary) => {
        await openNewCard();
        await typeText("Name", "Snack");
        await pressButton("Pictures");
        await closeImageLibrary();
        expect(getPreview().getByText("Snack")).toBeOnTheScreen();
    });

    it("keeps the editor open when a double tap on Back reaches Cancel", async () => {
        await openImageLibrary();
        await pressButton("Back");
        await pressButton("Cancel");
        expect(screen.getByLabelText("Name")).toBeOnTheScreen();
    });
});

describe("selecting an image", () => {
    it("saves the id of the bundled image", async () => {
        const services = await openNewCard();
        await selectImage("banana");
        expect((await saveCard(services)).visualPath).toBe("bundled:1F34C");
    });

    it("shows the filled-in name in its field", async () => {
        await openNewCard();
        await selectImage("banana");
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Banana");
    });

    it("fills in only the empty name", async () => {
        const services = await openNewCard();
        await typeText("Name", "Snack");
        await selectImage("banana");
        expect((await saveCard(services)).nameByLang).toEqual({ en: "Snack", ja: "バナナ" });
    });

    it("replaces the name that the previous image filled in", async () => {
        await openNewCard();
        await selectImage("dog");
        await selectImage("banana");
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Banana");
    });
});
