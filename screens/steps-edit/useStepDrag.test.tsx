import { screen } from "@testing-library/react-native";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { TABLET_LANDSCAPE_SIZE } from "@/test/helpers/deviceEvents";
import { dragRow, dragThrough, getRowCenter, startDrag } from "@/test/helpers/drag";
import { readStoredData } from "@/test/helpers/renderApp";
import { countTileRenders } from "@/test/helpers/renderCounts";
import { dragCardToCanvas, getListedCardCenter, getStepNames, openEditMode } from "@/test/helpers/stepsEdit";

const STEP_NAMES = ["Wake", "Wash", "Eat"];

function editSteps({ cardIds = STEP_NAMES, windowSize } = {}) {
    const cards = [...STEP_NAMES, "Dress"].map((name) => buildCard(name));
    return openEditMode({
        database: buildDatabase({ cards, stepSets: [buildStepSet("Morning", cardIds)] }),
        windowSize,
    });
}

describe("dragging a listed card", () => {
    it.each([
        [0, ["Dress", "Wake", "Wash", "Eat"]],
        [2, ["Wake", "Wash", "Dress", "Eat"]],
        [3, ["Wake", "Wash", "Eat", "Dress"]],
        [5, ["Wake", "Wash", "Eat", "Dress"]],
    ])("to row %i gives %j", async (rowIndex, expected) => {
        await editSteps();
        await dragCardToCanvas("Dress", rowIndex);
        expect(getStepNames()).toEqual(expected);
    });

    it("also starts after a hold", async () => {
        await editSteps();
        await dragThrough("listed-card-hold", [getListedCardCenter("Dress"), getRowCenter(1)]);
        expect(getStepNames()).toEqual(["Wake", "Dress", "Wash", "Eat"]);
    });

    it("inserts in the side-by-side layout", async () => {
        await editSteps({ windowSize: TABLET_LANDSCAPE_SIZE });
        await dragCardToCanvas("Dress", 1);
        expect(getStepNames()).toEqual(["Wake", "Dress", "Wash", "Eat"]);
    });

    it("changes nothing when it is dropped outside the canvas", async () => {
        await editSteps();
        await dragThrough("listed-card-pull", [
            getListedCardCenter("Dress"),
            getRowCenter(1),
            getListedCardCenter("Eat"),
        ]);
        expect(getStepNames()).toEqual(STEP_NAMES);
    });

    it("changes nothing when it is cancelled over the canvas", async () => {
        await editSteps();
        const drag = await startDrag("listed-card-pull", getListedCardCenter("Dress"));
        await drag.moveTo(getRowCenter(1));
        await drag.cancel();
        expect(getStepNames()).toEqual(STEP_NAMES);
    });

    it("renders no tile when the finger moves", async () => {
        await editSteps();
        const drag = await startDrag("listed-card-pull", getListedCardCenter("Dress"));
        expect(await countTileRenders(() => drag.moveTo(getRowCenter(1)))).toBe(0);
    });
});

describe("a drop on a set of 50 cards", () => {
    const cardIds = Array(50).fill("Wake");

    it("shows the limit", async () => {
        await editSteps({ cardIds });
        await dragCardToCanvas("Dress", 1);
        expect(screen.getByText("Steps can hold up to 50 cards")).toBeOnTheScreen();
    });

    it("leaves the set unchanged", async () => {
        const services = await editSteps({ cardIds });
        await dragCardToCanvas("Dress", 1);
        expect((await readStoredData(services, "database")).stepSets[0].cardIds).toEqual(cardIds);
    });

    it("plays no haptic impact", async () => {
        const services = await editSteps({ cardIds });
        await dragCardToCanvas("Dress", 1);
        expect(services.haptics.playLightImpact).not.toHaveBeenCalled();
    });
});

describe("dragging a step", () => {
    it.each([
        [0, 2, ["Wash", "Eat", "Wake"]],
        [2, 0, ["Eat", "Wake", "Wash"]],
        [1, 9, ["Wake", "Eat", "Wash"]],
        [3, 0, STEP_NAMES],
    ])("from row %i to row %i gives %j", async (fromIndex, toIndex, expected) => {
        await editSteps();
        await dragRow(fromIndex, toIndex);
        expect(getStepNames()).toEqual(expected);
    });
});
