import { fireEvent, screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildPage, buildVoicedCard } from "@/test/helpers/builders";
import { doubleTapCard, getTileNames, openGallery, readCardIdsByPage } from "@/test/helpers/gallery";
import { openTab, performAccessibilityAction, pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { getPlayedPaths } from "@/test/helpers/renderApp";

const database = buildDatabase({
    cards: [buildVoicedCard("Yes"), buildVoicedCard("No"), buildCard("Stop"), buildCard("Bag"), buildCard("Orphan")],
    pages: [buildPage("Home", ["Yes", "No", "Stop"]), buildPage("School", ["Bag"]), buildPage("Empty")],
});

function getActionLabels(cardName) {
    return screen.getByRole("button", { name: cardName }).props.accessibilityActions?.map((action) => action.label);
}

describe("a card", () => {
    it("plays its voice on a tap, without waiting for a second one", async () => {
        const services = await openGallery({ database });
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("opens in the editor on a double tap", async () => {
        await openGallery({ database });
        await doubleTapCard("No");
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("No");
    });

    it("opens in the editor through its accessibility action", async () => {
        await openGallery({ database });
        await performAccessibilityAction(screen.getByRole("button", { name: "No" }), "Edit");
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("No");
    });

    it.each([
        ["Home", "Yes", ["Edit", "Move later", "Move to page", "Copy to page", "Remove from page"]],
        ["Home", "Stop", ["Edit", "Move earlier", "Move to page", "Copy to page", "Remove from page"]],
        ["Unfiled", "Orphan", ["Edit", "Move to page"]],
    ])("on %s, %s has the accessibility actions %j", async (pageName, cardName, expected) => {
        await openGallery({ database });
        await pressControl("tab", pageName);
        expect(getActionLabels(cardName)).toEqual(expected);
    });
});

describe("pages", () => {
    it("shows the page that a swipe selects", async () => {
        await openGallery({ database });
        fireEvent(screen.getByTestId("pager"), "pageIndexChange", 1);
        expect(await screen.findByRole("button", { name: "Bag" })).toBeOnTheScreen();
    });

    it("has no Unfiled tab when every card is on a page", async () => {
        await openGallery({ database: buildDatabase({ cards: [buildCard("Stop")] }) });
        expect(screen.queryByRole("tab", { name: "Unfiled" })).toBeNull();
    });

    it("shows the empty state when there are no cards", async () => {
        await openGallery({ database: buildDatabase() });
        expect(screen.getByText("No cards on this page")).toBeOnTheScreen();
    });
});

describe("the page menu", () => {
    async function selectMenuItem(label, options = { database }) {
        await openGallery(options);
        await pressButton("Page menu");
        await pressButton(label);
    }

    it("adds a page and selects it", async () => {
        await selectMenuItem("Add page");
        await typeText("Name", "Park");
        await pressButton("Add");
        expect(screen.getByRole("tab", { name: "Park" })).toBeSelected();
    });

    it("renames the selected page", async () => {
        await selectMenuItem("Rename page");
        await typeText("Name", "House");
        await pressButton("Save");
        expect(screen.getByRole("tab", { name: "House" })).toBeSelected();
    });

    it("keeps the cards of a deleted page under Unfiled", async () => {
        await selectMenuItem("Delete page");
        await pressButton("Delete");
        await pressControl("tab", "Unfiled");
        expect(getTileNames()).toEqual(["Yes", "No", "Stop", "Orphan"]);
    });

    it("refuses to delete the last page", async () => {
        await selectMenuItem("Delete page", { database: buildDatabase() });
        expect(screen.getByText("The last page cannot be deleted")).toBeOnTheScreen();
    });

    it("opens Record voices", async () => {
        await selectMenuItem("Record voices");
        expect(screen.getByRole("button", { name: "Record" })).toBeOnTheScreen();
    });

    it.each(["Rename page", "Delete page"])("does not offer %s for Unfiled", async (name) => {
        await openGallery({ database });
        await pressControl("tab", "Unfiled");
        await pressButton("Page menu");
        expect(screen.queryByRole("button", { name })).toBeNull();
    });
});

describe("Organise cards", () => {
    async function startOrganizing(options = { database }) {
        const services = await openGallery(options);
        await pressButton("Page menu");
        await pressButton("Organise cards");
        return services;
    }

    it.each([
        ["Move earlier", ["No", "Yes", "Stop"]],
        ["Move later", ["Yes", "Stop", "No"]],
        ["Remove from page", ["Yes", "Stop"]],
    ])("offers %s on a tap", async (label, expected) => {
        const services = await startOrganizing();
        await pressButton("No");
        await pressButton(label);
        expect((await readCardIdsByPage(services)).Home).toEqual(expected);
    });

    it.each([
        ["Move to page", { Home: ["Yes", "Stop"], School: ["Bag", "No"] }],
        ["Copy to page", { Home: ["Yes", "No", "Stop"], School: ["Bag", "No"] }],
    ])("asks for the page after %s", async (label, expected) => {
        const services = await startOrganizing();
        await pressButton("No");
        await pressButton(label);
        await pressButton("School");
        expect(await readCardIdsByPage(services)).toMatchObject(expected);
    });

    it("explains that Move to page needs a second page", async () => {
        await startOrganizing({ database: buildDatabase({ cards: [buildCard("Stop")] }) });
        await pressButton("Stop");
        await pressButton("Move to page");
        expect(screen.getByText("Add another page first, from the page menu")).toBeOnTheScreen();
    });

    it("ends with Done, after which a tap plays again", async () => {
        const services = await startOrganizing();
        await pressButton("Done");
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("ends when another tab opens", async () => {
        await startOrganizing();
        await openTab("Top");
        await openTab("Gallery");
        expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
    });

    it("continues after a card is edited", async () => {
        await startOrganizing();
        await pressButton("No");
        await pressButton("Edit");
        await pressButton("Cancel");
        expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
    });
});

describe("under the card edit lock", () => {
    const lockedOptions = { database, settings: { cardEditLock: true } };

    it("a tap plays", async () => {
        const services = await openGallery(lockedOptions);
        await pressButton("Yes");
        expect(getPlayedPaths(services)).toEqual(["media/Yes-3.m4a"]);
    });

    it("a double tap opens no editor", async () => {
        await openGallery(lockedOptions);
        await doubleTapCard("Yes");
        expect(screen.queryByLabelText("Name")).toBeNull();
    });

    it("a card has no accessibility actions", async () => {
        await openGallery(lockedOptions);
        expect(getActionLabels("Yes")).toBeUndefined();
    });

    it("the page menu is hidden", async () => {
        await openGallery(lockedOptions);
        expect(screen.queryByRole("button", { name: "Page menu" })).toBeNull();
    });
});
