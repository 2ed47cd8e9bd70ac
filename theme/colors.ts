/** The only palette. Tailwind reads it too, so `accentTint` is also the class `bg-accentTint`. */
export const colors = {
    background: "#F2F2F7",
    surface: "#FFFFFF",
    text: "#1F2937",
    secondaryText: "#6E6E72",
    separator: "#E5E5EA",
    disabled: "#C7C7CC",
    accent: "#005FC7",
    accentTint: "#E0ECF8",
    success: "#217F39",
    danger: "#D13027",
    white: "#FFFFFF",
    black: "#000000",
    scrim: "rgba(0, 0, 0, 0.45)",
    transparent: "transparent",
} as const;

export type ColorName = keyof typeof colors;
