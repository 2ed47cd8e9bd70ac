import { screen } from "@testing-library/react-native";
import { getCellRect } from "@/components/drag/geometry";
import { CardPicker } from "@/screens/steps-edit/CardPicker";
import { dragThrough, getCenter, getRowCenter } from "./drag";
import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";

export async function openEditMode(options) {
    const services = await renderApp(options);
    await pressButton(/^Steps/);
    await pressButton("Edit steps");
    return services;
}

/** Returns the card names on the canvas, in order. */
export function getStepNames() {
    return screen.queryAllByLabelText(/^Step \d+: /).map((row) => row.props.accessibilityLabel.replace(/^.*?: /, ""));
}

/** The card must be visible without scrolling. */
export function getListedCardCenter(cardId) {
    const { layout, picker } = screen.UNSAFE_getByType(CardPicker).props;
    return getCenter(getCellRect(layout.grid, picker.cardIds.indexOf(cardId), 0));
}

export async function dragCardToCanvas(cardId, dropIndex) {
    await dragThrough("listed-card-pull", [getListedCardCenter(cardId), getRowCenter(dropIndex)]);
}
