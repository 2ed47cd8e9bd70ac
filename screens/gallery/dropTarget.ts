import {
    containsPoint,
    findDropTarget,
    getDistance,
    getDropIndex,
    type CellGrid,
    type Rect,
} from "@/components/drag/geometry";
import type { DragPointers } from "@/components/drag/useDrag";
import type { Size } from "@/components/layout/MeasuredView";

/** The pads can appear under the finger. They ignore it within this distance of the drag's start. */
const MIN_PAD_DISTANCE = 32;
const COPY_PAD_WIDTH_RATIO = 0.4;

export interface Pad {
    zone: "copy" | "trash";
    rect: Rect;
}

export interface GalleryGeometry {
    /** Its `rect` excludes the pads. */
    grid: CellGrid;
    tabStripRect: Rect;
    /** Relative to the scrolled content of the strip. */
    tabRects: Rect[];
    pads: Pad[];
}

/** In the zone `tabs`, `index` is -1 where the strip has no tab. */
type DropLocation = { zone: "grid" | "tabs"; index: number } | { zone: Pad["zone"] | "none"; index?: undefined };

export type GalleryTarget = DropLocation & { hasCrossedCopyPad: boolean; isCopying: boolean };

export interface ScrollOffsets {
    grid: number;
    tabs: number;
}

/** The two pads cover the bottom `height` points of the area. */
export function getPads(size: Size, height: number): Pad[] {
    const y = size.height - height;
    const copyWidth = Math.round(size.width * COPY_PAD_WIDTH_RATIO);
    return [
        { zone: "copy", rect: { x: 0, y, width: copyWidth, height } },
        { zone: "trash", rect: { x: copyWidth, y, width: size.width - copyWidth, height } },
    ];
}

function findLocation(
    geometry: GalleryGeometry,
    offsets: ScrollOffsets,
    { start, current }: DragPointers,
): DropLocation {
    "worklet";
    const { grid, tabStripRect, tabRects, pads } = geometry;
    if (containsPoint(grid.rect, current)) return { zone: "grid", index: getDropIndex(grid, current, offsets.grid) };

    if (containsPoint(tabStripRect, current)) {
        const contentPoint = { x: current.x + offsets.tabs, y: current.y };
        return { zone: "tabs", index: tabRects.findIndex((rect) => containsPoint(rect, contentPoint)) };
    }

    const pad = getDistance(start, current) >= MIN_PAD_DISTANCE ? findDropTarget(pads, current) : null;
    return { zone: pad?.zone ?? "none" };
}

/** A drag copies once it has crossed the Copy pad, or while a second finger holds that pad. */
export function getGalleryTarget(
    geometry: GalleryGeometry,
    offsets: ScrollOffsets,
    pointers: DragPointers,
    previousTarget: GalleryTarget | null,
): GalleryTarget {
    "worklet";
    const location = findLocation(geometry, offsets, pointers);
    const hasCrossedCopyPad = location.zone === "copy" || previousTarget?.hasCrossedCopyPad === true;
    const isCopyPadHeld = pointers.others.some((point) => findDropTarget(geometry.pads, point)?.zone === "copy");
    return { ...location, hasCrossedCopyPad, isCopying: hasCrossedCopyPad || isCopyPadHeld };
}
