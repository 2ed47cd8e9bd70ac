import sharp from "sharp";

const OPENMOJI_VIEW_BOX = `viewBox="0 0 72 72"`;
const MARGIN = 3;
/** Limits the magnification of a small drawing, whose outline would otherwise be much wider than the others'. */
const MIN_VIEW_BOX_SIZE = 56;

/** Replaces the `viewBox` of an OpenMoji file with a square that its drawing fills. */
export async function cropSvg(svg: string): Promise<string> {
    // At its default size the image has one pixel per grid unit.
    const { info } = await sharp(Buffer.from(svg))
        .trim({ background: "transparent" })
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = info;

    const size = Math.max(Math.max(width, height) + 2 * MARGIN, MIN_VIEW_BOX_SIZE);
    const left = -trimOffsetLeft - (size - width) / 2;
    const top = -trimOffsetTop - (size - height) / 2;
    return svg.replace(OPENMOJI_VIEW_BOX, `viewBox="${left} ${top} ${size} ${size}"`);
}
