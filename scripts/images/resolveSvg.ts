import { readFileSync } from "node:fs";
import path from "node:path";

import { PICTURES_DIRECTORY } from "./paths";

const OUTLINE_WIDTH = 2;
const DEFAULT_STYLE = `fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round"`;

/** Converts a picture source, whose format is described in docs/pictures.md, into a self-contained SVG document. */
export function resolveSvg(source: string): string {
    const content = resolveContent(getSvgContent(source), 1);
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" ${DEFAULT_STYLE}>${content}</svg>`;
}

/** `scale` is the product of the scale factors of the `<use>` elements that enclose `content`. */
function resolveContent(content: string, scale: number): string {
    const resolvedContent = content.replace(/<[a-z][^>]*>/g, (tag) =>
        tag.startsWith("<use") ? inlinePart(tag, scale) : resolveStroke(tag, scale),
    );
    return `<g stroke-width="${OUTLINE_WIDTH / scale}">${resolvedContent}</g>`;
}

function inlinePart(useTag: string, parentScale: number): string {
    const href = getAttribute(useTag, "href");
    if (href === undefined) {
        throw new Error(`inlinePart: ${useTag} has no href attribute`);
    }
    const scale = Number(useTag.match(/scale\(-?([\d.]+)/)?.[1] ?? 1);
    const groupTag = useTag.replace("<use", "<g").replace(`href="${href}"`, "").replace("/>", ">");
    const partSource = readFileSync(path.join(PICTURES_DIRECTORY, href), "utf8");
    return `${groupTag}${resolveContent(getSvgContent(partSource), parentScale * scale)}</g>`;
}

/** A line keeps its width at any `scale`. A stroke of class "outlined" is a shape: it scales and gets an outline. */
function resolveStroke(tag: string, scale: number): string {
    const strokeWidth = getAttribute(tag, "stroke-width");
    if (strokeWidth === undefined) {
        return tag;
    }
    if (getAttribute(tag, "class") !== "outlined") {
        return setAttribute(tag, "stroke-width", parseFloat(strokeWidth) / scale);
    }
    const outerWidth = parseFloat(strokeWidth) + (2 * OUTLINE_WIDTH) / scale;
    const outlineTag = setAttribute(setAttribute(tag, "stroke", "#000"), "stroke-width", outerWidth);
    return outlineTag + tag;
}

function getSvgContent(svg: string): string {
    return svg.replace(/^.*?<svg[^>]*>/s, "").replace("</svg>", "");
}

function getAttribute(tag: string, name: string): string | undefined {
    return tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];
}

function setAttribute(tag: string, name: string, value: string | number): string {
    return tag.replace(new RegExp(`\\s${name}="[^"]*"`), ` ${name}="${value}"`);
}
