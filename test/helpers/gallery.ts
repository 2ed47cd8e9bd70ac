import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { CardGrid } from "@/components/card/CardGrid";
import { getCellGrid, getGridLayout } from "@/components/card/gridLayout";
import { getCellRect } from "@/components/drag/geometry";
import { dragThrough, getCenter, startDrag } from "./drag";
import { findAncestor, openTab, pressButton } from "./interactions";
import { advanceTime, readStoredData, renderApp } from "./renderApp";

// The points in this file assume the default text position and text size.
const TILE_STYLE = { textPosition: "bottom", fontScale: 1 };
const TAB_SIZE = { width: 100, height: 49 };

/** Launches the app on Gallery and gives each page tab a width, since Jest has no layout engine. */
export async function openGallery(options) {
    const services = await renderApp(options);
    await openTab("Gallery");
    for (const tab of screen.getAllByTestId("page-tab"))
        fireEvent(tab, "layout", { nativeEvent: { layout: TAB_SIZE } });
    return services;
}

/** Returns the names of the visible grid's tiles. After a reorder the list keeps its cells in their old order. */
export function getTileNames() {
    return screen.queryAllByTestId("card-cell").map((cell) => cell.props.accessibilityLabel);
}

export async function readCardIdsByPage(services) {
    const { pages } = await readStoredData(services, "database");
    return Object.fromEntries(pages.map((page) => [page.name, page.cardIds]));
}

/** `point` is the center of the tile, relative to its unscrolled grid. */
function locateTile(name) {
    const cell = findAncestor(screen.getByRole("button", { name }), (element) => "cardId" in element.props);
    const { gridKey, cardIds, width, columnCount } = findAncestor(cell, (element) => element.type === CardGrid).props;
    const grid = getCellGrid(getGridLayout(width, columnCount, TILE_STYLE), { x: 0, y: 0 }, cardIds.length);
    return { gridKey, point: getCenter(getCellRect(grid, cardIds.indexOf(cell.props.cardId), 0)) };
}

export function getTileCenter(name) {
    const { x, y } = locateTile(name).point;
    return { x, y: y + TAB_SIZE.height };
}

export function getTabCenter(index) {
    return getCenter({ x: index * TAB_SIZE.width, y: 0, ...TAB_SIZE });
}

/** `zone` is "copy" or "trash". */
export function getPadPoint(zone) {
    const { width, height } = Dimensions.get("window");
    return { x: zone === "copy" ? 50 : width - 50, y: height - 40 };
}

export function startCardDrag(name) {
    return startDrag("gallery-hold", getTileCenter(name));
}

/** Drags a tile through `points` and drops it at the last one. */
export async function dragCard(name, ...points) {
    await dragThrough("gallery-hold", [getTileCenter(name), ...points]);
}

/** Double-taps a tile of the page that Gallery shows. */
export async function doubleTapCard(name) {
    const { gridKey, point } = locateTile(name);
    await pressButton(name);
    act(() => fireGestureHandler(getByGestureTestId(`double-tap/${gridKey}`), [point, point]));
    await advanceTime(0);
}
