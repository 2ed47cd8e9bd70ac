import { DRAG_LONG_PRESS_MS } from "@/components/drag/pans";

const MAX_CLICK_DISTANCE_PX = 16;

/** gesture-handler sets `touch-action: none` inline, which would stop a list from scrolling under its cards. */
const TOUCH_STYLES = "* { touch-action: pan-x pan-y !important; -webkit-touch-callout: none; }";

type Axis = "x" | "y";

function isDragging(): boolean {
    return document.querySelector("[data-testid=drag-overlay]") !== null;
}

/** On a phone a gesture cancels the press under it. A mouse still clicks that element, which captured the pointer. */
function ignoreClicksAfterGestures(): void {
    let downEvent: PointerEvent | null = null;
    let isGesture = false;

    function handlePointerUp({ clientX, clientY }: PointerEvent): void {
        const distance = downEvent ? Math.hypot(clientX - downEvent.clientX, clientY - downEvent.clientY) : 0;
        isGesture = isDragging() || distance > MAX_CLICK_DISTANCE_PX;
    }

    function handleClick(event: MouseEvent): void {
        // `detail` is 0 for a click from the keyboard.
        if (isGesture && event.detail > 0) event.stopPropagation();
    }

    document.addEventListener("pointerdown", (event) => (downEvent = event), { capture: true });
    document.addEventListener("pointerup", handlePointerUp, { capture: true });
    document.addEventListener("click", handleClick, { capture: true });
}

/** After a long press Chromium clicks whatever replaced the touched element. A phone keeps a touch with its first view. */
function preventClickOnOtherElement(endEvent: TouchEvent): void {
    if (!(endEvent.target as Element).checkVisibility() && endEvent.cancelable) endEvent.preventDefault();
}

function isScrollable(element: Element, axis: Axis): boolean {
    const overflow = getComputedStyle(element).getPropertyValue(`overflow-${axis}`);
    const hasOverflow =
        axis === "x" ? element.scrollWidth > element.clientWidth : element.scrollHeight > element.clientHeight;
    return hasOverflow && ["auto", "scroll"].includes(overflow);
}

function isScrollGesture(startEvent: TouchEvent, firstMoveEvent: TouchEvent): boolean {
    const start = startEvent.touches[0];
    const current = firstMoveEvent.touches[0];
    if (!start || !current || firstMoveEvent.timeStamp - startEvent.timeStamp >= DRAG_LONG_PRESS_MS) return false;

    // A drag that needs no hold starts within the browser's touch slop, and a handle claims its touch on a phone too.
    if ((startEvent.target as Element).closest("[data-testid=drag-handle]")) return false;
    if (isDragging()) return false;

    const axis = Math.abs(current.clientX - start.clientX) > Math.abs(current.clientY - start.clientY) ? "x" : "y";
    return firstMoveEvent.composedPath().some((target) => target instanceof Element && isScrollable(target, axis));
}

/**
 * A browser takes over every moving touch and cancels its pointer events. This lets it do so only where a phone would
 * scroll: the touch moves at once, along the axis of a scrollable ancestor. Other touches stay with gesture-handler.
 */
export function installTouchHandling(): void {
    let startEvent: TouchEvent | null = null;
    let isScrolling: boolean | null = null;

    function handleTouchStart(event: TouchEvent): void {
        // Touch events keep their first target, and no longer reach the document once React removes that element.
        const target = event.target as HTMLElement;
        target.addEventListener("touchmove", handleTouchMove, { passive: false });
        target.addEventListener("touchend", preventClickOnOtherElement, { once: true });

        if (event.touches.length > 1) return;
        startEvent = event;
        isScrolling = null;
    }

    function handleTouchMove(event: TouchEvent): void {
        isScrolling ??= startEvent !== null && isScrollGesture(startEvent, event);
        if (!isScrolling && event.cancelable) event.preventDefault();
    }

    const styleElement = document.createElement("style");
    styleElement.textContent = TOUCH_STYLES;
    document.head.append(styleElement);

    ignoreClicksAfterGestures();
    document.addEventListener("touchstart", handleTouchStart, { capture: true, passive: false });
    // The context menu and the browser's own image dragging would both cancel a long press.
    document.addEventListener("dragstart", (event) => event.preventDefault());
    document.addEventListener("contextmenu", (event) => {
        if (event.pointerType === "touch") event.preventDefault();
    });
}
