import sharp from "sharp";

const IDENTITY_SIZE_PX = 1024;

/** The background is opaque white because the black outlines would be invisible in the black close-up. */
export function renderPicture(svg: string, sizePx: number): Promise<Buffer> {
    return sharp(Buffer.from(svg))
        .resize(sizePx, sizePx)
        .flatten({ background: "#FFFFFF" })
        .png({ palette: true, dither: 0, effort: 1, compressionLevel: 9 })
        .toBuffer();
}

export function renderIdentityImage(svg: string, { isOpaque }: { isOpaque: boolean }): Promise<Buffer> {
    const image = sharp(Buffer.from(svg)).resize(IDENTITY_SIZE_PX, IDENTITY_SIZE_PX);
    return (isOpaque ? image.removeAlpha() : image).png().toBuffer();
}
