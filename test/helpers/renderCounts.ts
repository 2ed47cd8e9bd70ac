import { CardTile } from "@/components/card/CardTile";

let renderTileSpy;

// `type` is the function that `memo` wraps. React reads it on mount, so the spy is installed before each test renders.
beforeEach(() => {
    renderTileSpy = jest.spyOn(CardTile, "type");
});
afterEach(() => renderTileSpy.mockRestore());

/** Runs `action` and returns the props of each CardTile render that it caused. */
export async function recordTileRenders(action) {
    renderTileSpy.mockClear();
    await action();
    return renderTileSpy.mock.calls.map(([props]) => props);
}

export async function countTileRenders(action) {
    return (await recordTileRenders(action)).length;
}
