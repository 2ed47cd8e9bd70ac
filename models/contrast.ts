/** At this relative luminance, black and white have the same WCAG contrast ratio. */
const EQUAL_CONTRAST_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

function getLinearChannel(hexColor: string, offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** `backgroundColor` has the form `#RRGGBB`. */
export function getContrastingColor(backgroundColor: string): "black" | "white" {
    const luminance =
        0.2126 * getLinearChannel(backgroundColor, 1) +
        0.7152 * getLinearChannel(backgroundColor, 3) +
        0.0722 * getLinearChannel(backgroundColor, 5);
    return luminance > EQUAL_CONTRAST_LUMINANCE ? "black" : "white";
}
