import sharp, { type Sharp } from "sharp";
import { colors } from "@/theme/colors";

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CORNER_RADIUS = 20;
const GAP = 24;

function createOutlineSvg(paintAttributes: string): Buffer {
    const size = `width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"`;
    return Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS}" ${paintAttributes}/></svg>`);
}

function addRoundedBorder(screenshot: Buffer): Promise<Buffer> {
    return sharp(screenshot)
        .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
        .composite([
            { input: createOutlineSvg(`fill="none" stroke="${colors.disabled}" stroke-width="4"`) },
            { input: createOutlineSvg(`fill="black"`), blend: "dest-in" },
        ])
        .png()
        .toBuffer();
}

/** Puts portrait `screenshots` side by side on a transparent background. */
export async function composeStrip(screenshots: Buffer[]): Promise<Sharp> {
    const screens = await Promise.all(screenshots.map(addRoundedBorder));
    const width = screens.length * (SCREEN_WIDTH + GAP) - GAP;
    const canvas = sharp({ create: { width, height: SCREEN_HEIGHT, channels: 4, background: "transparent" } });
    return canvas.composite(screens.map((input, index) => ({ input, left: index * (SCREEN_WIDTH + GAP), top: 0 })));
}
