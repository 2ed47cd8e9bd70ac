import { screen } from "@testing-library/react-native";
import * as dragModule from "@/components/drag/useDrag";
import { buildCards, buildDatabase, buildPage } from "@/test/helpers/builders";
import { PHONE_SIZE } from "@/test/helpers/deviceEvents";
import {
    doubleTapCard,
    getPadPoint,
    getTabCenter,
    getTileCenter,
    openGallery,
    startCardDrag,
} from "@/test/helpers/gallery";
import { pressButton, pressControl, typeText } from "@/test/helpers/interactions";
import { advanceTime } from "@/test/helpers/renderApp";
import { countTileRenders, recordTileRenders } from "@/test/helpers/renderCounts";
import { ANIMATION_DURATION_MS } from "@/theme/metrics";

const database = buildDatabase({ cards: buildCards(2000) });

function getMountedCells() {
    return screen.getAllByTestId("card-cell", { includeHiddenElements: true });
}

describe("on a page of 2,000 cards", () => {
    it("at most three screens of tiles are mounted", async () => {
        await openGallery({ database });
        await advanceTime(ANIMATION_DURATION_MS);
        const rowHeight = getTileCenter("Card 4").y - getTileCenter("Card 1").y;
        const tilesPerScreen = 3 * Math.ceil(PHONE_SIZE.height / rowHeight);
        expect(getMountedCells().length).toBeLessThanOrEqual(3 * tilesPerScreen);
    });

    it("a tap renders the tapped tile and the one that was highlighted", async () => {
        await openGallery({ database });
        await pressButton("Card 1");
        expect(await countTileRenders(() => pressButton("Card 2"))).toBe(2);
    });

    it("a rename renders only the tile of that card", async () => {
        await openGallery({ database });
        await doubleTapCard("Card 2");
        await typeText("Name", "Renamed");
        const renders = await recordTileRenders(() => pressButton("Save"));
        expect(renders.filter((props) => props.tileKey).map((props) => props.card.id)).toEqual(["Card 2"]);
    });

    it("starting a drag renders only the floating tile", async () => {
        await openGallery({ database });
        expect(await countTileRenders(() => startCardDrag("Card 1"))).toBe(1);
    });

    it.each([
        ["another tile", () => getTileCenter("Card 5")],
        ["a tab", () => getTabCenter(0)],
        ["the Copy pad", () => getPadPoint("copy")],
    ])("moving a dragged card over %s does not render the board", async (_description, getPoint) => {
        await openGallery({ database });
        const drag = await startCardDrag("Card 1");
        const useDragSpy = jest.spyOn(dragModule, "useDrag").mockClear();
        await drag.moveTo(getPoint());
        expect(useDragSpy).not.toHaveBeenCalled();
    });
});

it.each([
    ["at first only the selected page has tiles", 0, ["Card 4"]],
    [
        "then only the selected page and its neighbours have tiles",
        ANIMATION_DURATION_MS,
        ["Card 3", "Card 4", "Card 5"],
    ],
])("after a page switch, %s", async (_description, elapsedMs, expectedNames) => {
    const cards = buildCards(6);
    const pages = cards.map((card, index) => buildPage(`Page ${index + 1}`, [card.id]));
    await openGallery({ database: buildDatabase({ cards, pages }) });
    await pressControl("tab", "Page 4");
    await advanceTime(elapsedMs);
    expect(getMountedCells().map((cell) => cell.props.accessibilityLabel)).toEqual(expectedNames);
});

it.each([2, 6])("with %i cards per row a tile loads the thumbnail", async (cardsPerRow) => {
    await openGallery({ database: buildDatabase({ cards: buildCards(1) }), settings: { cardsPerRow } });
    expect(screen.getByTestId("card-image", { includeHiddenElements: true }).props.source).toMatchObject([
        { uri: "file:///documents/media/Card 1-2.jpg" },
    ]);
});
