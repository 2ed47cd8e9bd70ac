import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";

it.each([
    ["body", 2],
    ["largeTitle", 1.3],
])("limits the system text scale of %s to %d", (variant, expectedScale) => {
    render(<AppText variant={variant}>Steps</AppText>);
    expect(screen.getByText("Steps")).toHaveProp("maxFontSizeMultiplier", expectedScale);
});

it("resets the line height of text that shrinks to fit", () => {
    render(<AppText adjustsFontSizeToFit>Finished</AppText>);
    expect(StyleSheet.flatten(screen.getByText("Finished").props.style)).toHaveProperty("lineHeight", undefined);
});
