import { fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { buildCard, buildCards, buildDatabase, buildPage } from "@/test/helpers/builders";
import { dragThrough } from "@/test/helpers/drag";
import {
    dragCard,
    getPadPoint,
    getTabCenter,
    getTileCenter,
    getTileNames,
    openGallery,
    readCardIdsByPage,
    startCardDrag,
} from "@/test/helpers/gallery";
import { pressButton, pressControl } from "@/test/helpers/interactions";
import { advanceTime } from "@/test/helpers/renderApp";

const UNCHANGED = { Home: ["Yes", "No", "Stop"], School: ["Stop"] };
const MOVED = { Home: ["No", "Stop"], School: ["Stop", "Yes"] };
const COPIED = { Home: ["Yes", "No", "Stop"], School: ["Stop", "Yes"] };
const [HOME_TAB, SCHOOL_TAB, UNFILED_TAB] = [0, 1, 2].map(getTabCenter);

const database = buildDatabase({
    cards: ["Yes", "No", "Stop", "Orphan"].map((name) => buildCard(name)),
    pages: [buildPage("Home", UNCHANGED.Home), buildPage("School", UNCHANGED.School)],
});

describe("reordering", () => {
    it.each([
        ["Yes", "Stop", ["No", "Stop", "Yes"]],
        ["Stop", "No", ["Yes", "Stop", "No"]],
    ])("dropping %s on %s gives %j", async (draggedName, targetName, expected) => {
        const services = await openGallery({ database });
        await dragCard(draggedName, getTileCenter(targetName));
        expect((await readCardIdsByPage(services)).Home).toEqual(expected);
    });

    it("adds the scroll offset of the page", async () => {
        const services = await openGallery({ database: buildDatabase({ cards: buildCards(30) }) });
        const rowHeight = getTileCenter("Card 4").y - getTileCenter("Card 1").y;
        const points = [getTileCenter("Card 1"), getTileCenter("Card 2")];
        fireEvent.scroll(screen.getByTestId("card-grid"), { nativeEvent: { contentOffset: { x: 0, y: rowHeight } } });
        await dragThrough("gallery-hold", points);
        expect((await readCardIdsByPage(services))["My cards"].slice(3, 5)).toEqual(["Card 5", "Card 4"]);
    });
});

describe("dropping on a tab", () => {
    it("moves the card to the end of that page", async () => {
        const services = await openGallery({ database });
        await dragCard("Yes", SCHOOL_TAB);
        expect(await readCardIdsByPage(services)).toEqual(MOVED);
    });

    it("does not repeat a card that the page already holds", async () => {
        const services = await openGallery({ database });
        await dragCard("Stop", SCHOOL_TAB);
        expect(await readCardIdsByPage(services)).toEqual({ Home: ["Yes", "No"], School: ["Stop"] });
    });

    it("puts a card of Unfiled on that page", async () => {
        const services = await openGallery({ database });
        await pressControl("tab", "Unfiled");
        await dragCard("Orphan", SCHOOL_TAB);
        expect((await readCardIdsByPage(services)).School).toEqual(["Stop", "Orphan"]);
    });

    it.each([
        ["its own page", HOME_TAB],
        ["Unfiled", UNFILED_TAB],
    ])("changes nothing for %s", async (_description, point) => {
        const services = await openGallery({ database });
        await dragCard("Yes", point);
        expect(await readCardIdsByPage(services)).toEqual(UNCHANGED);
    });
});

describe("the Copy pad", () => {
    it("copies after the card is dragged across it", async () => {
        const services = await openGallery({ database });
        await dragCard("Yes", getPadPoint("copy"), SCHOOL_TAB);
        expect(await readCardIdsByPage(services)).toEqual(COPIED);
    });

    it("shows a badge on the card that was dragged across it", async () => {
        await openGallery({ database });
        const drag = await startCardDrag("Yes");
        await drag.moveTo(getPadPoint("copy"));
        await drag.moveTo(SCHOOL_TAB);
        await advanceTime(20);
        expect(getAnimatedStyle(screen.getByTestId("copy-badge", { includeHiddenElements: true })).opacity).toBe(1);
    });

    it("does not affect the next drag", async () => {
        const services = await openGallery({ database });
        await dragCard("No", getPadPoint("copy"), HOME_TAB);
        await dragCard("Yes", SCHOOL_TAB);
        expect(await readCardIdsByPage(services)).toEqual(MOVED);
    });

    it("copies while a second finger holds it", async () => {
        const services = await openGallery({ database });
        const drag = await startCardDrag("Yes");
        await drag.pressSecondFinger(getPadPoint("copy"));
        await drag.moveTo(SCHOOL_TAB);
        await drag.drop();
        expect(await readCardIdsByPage(services)).toEqual(COPIED);
    });

    it("does not copy after the second finger lifts", async () => {
        const services = await openGallery({ database });
        const drag = await startCardDrag("Yes");
        await drag.pressSecondFinger(getPadPoint("copy"));
        await drag.moveTo(SCHOOL_TAB);
        await drag.liftSecondFinger();
        await drag.drop();
        expect(await readCardIdsByPage(services)).toEqual(MOVED);
    });

    it("asks for the page when the card is dropped on it", async () => {
        const services = await openGallery({ database });
        await dragCard("Yes", getPadPoint("copy"));
        await pressButton("School");
        expect(await readCardIdsByPage(services)).toEqual(COPIED);
    });

    it("says when the page already holds the card", async () => {
        await openGallery({ database });
        await dragCard("Stop", getPadPoint("copy"), SCHOOL_TAB);
        expect(screen.getByText("This card is already on School")).toBeOnTheScreen();
    });
});

describe("the trash zone", () => {
    it("removes the card from this page only", async () => {
        const services = await openGallery({ database });
        await dragCard("Stop", getPadPoint("trash"));
        expect(await readCardIdsByPage(services)).toEqual({ Home: ["Yes", "No"], School: ["Stop"] });
    });

    it("keeps a card that is on no other page under Unfiled", async () => {
        await openGallery({ database });
        await dragCard("Yes", getPadPoint("trash"));
        await pressControl("tab", "Unfiled");
        expect(getTileNames()).toEqual(["Yes", "Orphan"]);
    });

    it("stays on the page when Unfiled, which was emptied, appears again", async () => {
        await openGallery({ database });
        await pressControl("tab", "Unfiled");
        await dragCard("Orphan", SCHOOL_TAB);
        await dragCard("Yes", getPadPoint("trash"));
        expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
    });

    it("ignores a card that is held and released where the zone appears", async () => {
        const services = await openGallery({ database: buildDatabase({ cards: buildCards(30) }) });
        await dragThrough("gallery-hold", [getPadPoint("trash")]);
        expect((await readCardIdsByPage(services))["My cards"]).toHaveLength(30);
    });
});

describe("a drag", () => {
    it("changes nothing when the system cancels it", async () => {
        const services = await openGallery({ database });
        const drag = await startCardDrag("Yes");
        await drag.moveTo(SCHOOL_TAB);
        await drag.cancel();
        expect(await readCardIdsByPage(services)).toEqual(UNCHANGED);
    });

    it.each(["copy-pad", "trash-pad"])("shows the %s", async (testId) => {
        await openGallery({ database });
        await startCardDrag("Yes");
        expect(screen.getByTestId(testId)).toBeOnTheScreen();
    });

    it("disables paging", async () => {
        await openGallery({ database });
        await startCardDrag("Yes");
        expect(screen.getByTestId("pager")).toHaveProp("isSwipeEnabled", false);
    });

    it("waits for the long press duration of the settings", async () => {
        await openGallery({ database, settings: { longPressDurationMs: 1000 } });
        expect(getByGestureTestId("gallery-hold").config.activateAfterLongPress).toBe(1000);
    });

    it("does not start under the card edit lock", async () => {
        await openGallery({ database, settings: { cardEditLock: true } });
        await startCardDrag("Yes");
        expect(screen.queryByTestId("trash-pad")).toBeNull();
    });
});
