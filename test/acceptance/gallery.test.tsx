import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage } from "@/test/helpers/builders";
import { doubleTapCard, dragCard, getPadPoint, getTabCenter, getTileNames, openGallery } from "@/test/helpers/gallery";
import { pressButton, pressControl, typeText } from "@/test/helpers/interactions";

describe("check 1: fresh install, open Gallery", () => {
    it("opens on My cards", async () => {
        await openGallery();
        expect(screen.getByRole("tab", { name: "My cards" })).toBeSelected();
    });

    it("shows the seeded cards", async () => {
        await openGallery();
        expect(getTileNames()).toEqual(expect.arrayContaining(["Yes", "Stop"]));
    });

    it("shows the muted icon on every card", async () => {
        await openGallery();
        expect(screen.getAllByTestId("muted-icon")).toHaveLength(getTileNames().length);
    });
});

describe("check 8: copy between pages", () => {
    async function copyCardToSecondPage() {
        const pages = [buildPage("Home", ["Bag"]), buildPage("School")];
        await openGallery({ database: buildDatabase({ cards: [buildCard("Bag")], pages }) });
        await dragCard("Bag", getPadPoint("copy"), getTabCenter(1));
    }

    it.each(["Home", "School"])("shows the card on %s", async (pageName) => {
        await copyCardToSecondPage();
        await pressControl("tab", pageName);
        expect(getTileNames()).toEqual(["Bag"]);
    });

    it.each(["Home", "School"])("shows the edited name on %s", async (pageName) => {
        await copyCardToSecondPage();
        await doubleTapCard("Bag");
        await typeText("Name", "Backpack");
        await pressButton("Save");
        await pressControl("tab", pageName);
        expect(getTileNames()).toEqual(["Backpack"]);
    });
});
