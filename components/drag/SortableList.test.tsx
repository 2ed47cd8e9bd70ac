import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { getAnimatedStyle, scrollTo } from "react-native-reanimated";
import { StoresContext } from "@/hooks/useStores";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { PHONE_SIZE, setWindowSize } from "@/test/helpers/deviceEvents";
import { dragRow, dragThrough, getRowCenter, startDrag } from "@/test/helpers/drag";
import { SortableList } from "./SortableList";

// Reanimated's scrollTo only logs a warning in Jest.
jest.mock("react-native-reanimated", () => ({
    __esModule: true,
    ...jest.requireActual("react-native-reanimated"),
    scrollTo: jest.fn(),
}));

const ROW_HEIGHT = 68;
const BOTTOM_EDGE = { x: 100, y: PHONE_SIZE.height - 1 };

function buildItems(itemCount) {
    return Array.from({ length: itemCount }, (_, index) => `Row ${index}`);
}

async function renderList({ itemCount = 4, fontScale = 1 } = {}) {
    const stores = { services: createFakeServices() };
    const onMove = jest.fn();
    const renderRow = jest.fn((item) => <Text>{item}</Text>);
    const createList = (items) => (
        <StoresContext value={stores}>
            <SortableList items={items} getKey={(item) => item} renderRow={renderRow} onMove={onMove} />
        </StoresContext>
    );

    setWindowSize({ ...PHONE_SIZE, fontScale });
    render(createList(buildItems(itemCount)));
    await act(() => jest.advanceTimersByTimeAsync(0));
    return { ...stores.services, onMove, renderRow, setItems: (items) => screen.rerender(createList(items)) };
}

function scrollList(y) {
    fireEvent.scroll(screen.getByTestId("sortable-rows"), { nativeEvent: { contentOffset: { x: 0, y } } });
}

beforeEach(() => jest.useFakeTimers());
// Reanimated unregisters a frame callback in a timer. One that stays registered blocks those of later tests.
afterEach(() => jest.runOnlyPendingTimers());

describe("a drop", () => {
    it.each(["row-hold", "row-handle"])("reports the indexes of a drag that %s started", async (testId) => {
        const { onMove } = await renderList();
        await dragThrough(testId, [getRowCenter(0), getRowCenter(2)]);
        expect(onMove.mock.calls).toEqual([[0, 2]]);
    });

    it("plays one haptic impact", async () => {
        const { haptics } = await renderList();
        await dragRow(3, 1);
        expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
    });

    it("reports nothing at the start index", async () => {
        const { onMove } = await renderList();
        await dragRow(1, 1);
        expect(onMove).not.toHaveBeenCalled();
    });

    it("adds the scroll offset to both indexes", async () => {
        const { onMove } = await renderList({ itemCount: 200 });
        scrollList(100 * ROW_HEIGHT);
        await dragThrough("row-hold", [
            { x: 100, y: 1.5 * ROW_HEIGHT },
            { x: 100, y: 3.5 * ROW_HEIGHT },
        ]);
        expect(onMove).toHaveBeenCalledWith(101, 103);
    });

    it("ignores the position of a second finger", async () => {
        const { onMove } = await renderList();
        const drag = await startDrag("row-hold", getRowCenter(0));
        await drag.moveTo(getRowCenter(1));
        await drag.pressSecondFinger(getRowCenter(3));
        await drag.drop();
        expect(onMove).toHaveBeenCalledWith(0, 1);
    });
});

describe("a drag", () => {
    it("does not start below the last row", async () => {
        await renderList();
        await startDrag("row-hold", getRowCenter(6));
        expect(screen.queryByTestId("drop-gap")).toBeNull();
    });

    it("shows the gap at the drop index", async () => {
        await renderList();
        const drag = await startDrag("row-hold", getRowCenter(0));
        await drag.moveTo(getRowCenter(2));
        await jest.advanceTimersByTimeAsync(50);
        expect(getAnimatedStyle(screen.getByTestId("drop-gap")).transform).toEqual([{ translateY: 2 * ROW_HEIGHT }]);
    });

    it("renders no row when the finger moves", async () => {
        const { renderRow } = await renderList();
        const drag = await startDrag("row-hold", getRowCenter(0));
        renderRow.mockClear();
        await drag.moveTo(getRowCenter(3));
        expect(renderRow).not.toHaveBeenCalled();
    });

    it("reports nothing when the system cancels it", async () => {
        const { onMove } = await renderList();
        const drag = await startDrag("row-hold", getRowCenter(0));
        await drag.moveTo(getRowCenter(2));
        await drag.cancel();
        expect(onMove).not.toHaveBeenCalled();
    });

    it("reports nothing when the items changed during it", async () => {
        const { onMove, setItems } = await renderList();
        const drag = await startDrag("row-hold", getRowCenter(3));
        await drag.moveTo(getRowCenter(0));
        setItems(buildItems(2));
        await drag.drop();
        expect(onMove).not.toHaveBeenCalled();
    });
});

describe("auto-scroll", () => {
    beforeEach(() => scrollTo.mockClear());

    it("reaches the last row while the finger rests at the bottom edge", async () => {
        const { onMove } = await renderList({ itemCount: 20 });
        const drag = await startDrag("row-hold", getRowCenter(0));
        await drag.moveTo(BOTTOM_EDGE);
        await jest.advanceTimersByTimeAsync(2000);
        await drag.drop();
        expect(onMove).toHaveBeenCalledWith(0, 19);
    });

    it("stops at the end of the content", async () => {
        await renderList({ itemCount: 20 });
        const drag = await startDrag("row-hold", getRowCenter(0));
        await drag.moveTo(BOTTOM_EDGE);
        await jest.advanceTimersByTimeAsync(2000);
        expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), 0, 20 * ROW_HEIGHT - PHONE_SIZE.height, false);
    });

    it("does not start for a row that is held at the edge without moving", async () => {
        await renderList({ itemCount: 20 });
        await startDrag("row-hold", BOTTOM_EDGE);
        await jest.advanceTimersByTimeAsync(500);
        expect(scrollTo).not.toHaveBeenCalled();
    });
});

describe("rows", () => {
    it("are mounted for the 13 visible indexes of a long list and two margins of 8", async () => {
        await renderList({ itemCount: 200 });
        expect(screen.getAllByText(/^Row/)).toHaveLength(29);
    });

    it("are mounted when they scroll into view", async () => {
        await renderList({ itemCount: 200 });
        scrollList(150 * ROW_HEIGHT);
        expect(screen.getByText("Row 155")).toBeOnTheScreen();
    });

    it("grow with the system text size", async () => {
        await renderList({ fontScale: 2 });
        expect(getRowCenter(1).y - getRowCenter(0).y).toBe(112);
    });
});
