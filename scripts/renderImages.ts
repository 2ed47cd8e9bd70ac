/** Renders every bundled image, and the modules that refer to them, into assets/generated/. */
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { STARTER_CARDS } from "@/constants/starterCards";

import { buildCatalog } from "./images/buildCatalog";
import { cropSvg } from "./images/cropSvg";
import { generateCatalogModule, generateImageSourcesModule } from "./images/generateModules";
import {
    getImagePath,
    getOpenMojiPath,
    IDENTITY_DIRECTORY,
    OUTPUT_DIRECTORY,
    PICTURES_DIRECTORY,
} from "./images/paths";
import { renderIdentityImage, renderPicture } from "./images/renderPng";
import { resolveSvg } from "./images/resolveSvg";

const THUMBNAIL_SIZE_PX = 480;
const FULL_SIZE_PX = 1800;
const IDENTITY_IMAGE_NAMES = ["icon", "adaptive-icon", "monochrome-icon", "splash-icon"];

function writeOutputFile(relativePath: string, content: string | Buffer): void {
    const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, content);
}

async function writeStarterImage(imageId: string): Promise<void> {
    const svg = resolveSvg(readFileSync(path.join(PICTURES_DIRECTORY, `${imageId}.svg`), "utf8"));
    writeOutputFile(getImagePath(imageId, "thumbnail"), await renderPicture(svg, THUMBNAIL_SIZE_PX));
    writeOutputFile(getImagePath(imageId, "full"), await renderPicture(svg, FULL_SIZE_PX));
}

async function writeCatalogImage(hexcode: string): Promise<void> {
    const svg = await cropSvg(readFileSync(getOpenMojiPath(hexcode), "utf8"));
    writeOutputFile(getImagePath(hexcode, "catalog"), await renderPicture(svg, THUMBNAIL_SIZE_PX));
}

async function writeIdentityImage(name: string): Promise<void> {
    const svg = readFileSync(path.join(IDENTITY_DIRECTORY, `${name}.svg`), "utf8");
    // The App Store rejects an icon that has an alpha channel.
    writeOutputFile(`identity/${name}.png`, await renderIdentityImage(svg, { isOpaque: name === "icon" }));
}

async function renderImages(): Promise<void> {
    const catalog = buildCatalog();
    const catalogIds = catalog.map((entry) => entry.id);
    const starterIds = STARTER_CARDS.map((card) => card.id);

    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    await Promise.all([
        ...starterIds.map(writeStarterImage),
        ...catalogIds.map(writeCatalogImage),
        ...IDENTITY_IMAGE_NAMES.map(writeIdentityImage),
    ]);
    writeOutputFile("imageSources.ts", generateImageSourcesModule(starterIds, catalogIds));
    writeOutputFile("catalogRows.ts", generateCatalogModule(catalog));
    console.log(`Rendered ${starterIds.length} starter images and ${catalogIds.length} catalog images.`);
}

renderImages().catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
