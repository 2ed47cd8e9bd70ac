import type { Locator } from "@playwright/test";
import sharp from "sharp";

/** The smallest difference between channels that distinguishes a colour from a grey. */
const MIN_CHROMA = 60;
const GRID_SIZE = 100;

function classifyColor([red, green, blue]: Uint8Array): string {
    const maximum = Math.max(red, green, blue);
    if (maximum - Math.min(red, green, blue) < MIN_CHROMA) return maximum < 128 ? "black" : "white";
    if (maximum === red) return "red";
    return maximum === green ? "green" : "blue";
}

/** Screenshots `element` and returns the colour name of each pixel by row, scaled to `GRID_SIZE` columns. */
export async function readColorRows(element: Locator): Promise<string[][]> {
    const image = sharp(await element.screenshot())
        .resize(GRID_SIZE)
        .removeAlpha();
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    return Array.from({ length: info.height }, (_row, y) =>
        Array.from({ length: info.width }, (_pixel, x) => classifyColor(data.subarray((y * info.width + x) * 3))),
    );
}

/** Describes the coloured part of `element`, without the black or white margin around a picture. */
export async function readPicture(element: Locator) {
    const isColored = (color: string) => color !== "black" && color !== "white";
    const rows = (await readColorRows(element)).filter((row) => row.some(isColored));
    const left = Math.min(...rows.map((row) => row.findIndex(isColored)));
    const width = Math.max(...rows.map((row) => row.findLastIndex(isColored))) + 1 - left;
    const getColor = (xRatio: number, yRatio: number) =>
        rows[Math.floor(yRatio * rows.length)]?.[left + Math.floor(xRatio * width)];

    return {
        aspectRatio: width / rows.length,
        isPortrait: rows.length > 0 && width < rows.length,
        topLeft: getColor(0.12, 0.1),
        topRight: getColor(0.75, 0.25),
        bottom: getColor(0.5, 0.85),
    };
}
