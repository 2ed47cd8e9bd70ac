import { screen } from "@testing-library/react-native";
import { recordVoice } from "@/test/helpers/cardEditor";
import { pressButton } from "@/test/helpers/interactions";
import { turnOnLock } from "@/test/helpers/locks";
import { openStepsFromPhotos, pickPhotos } from "@/test/helpers/stepsFromPhotos";

async function saveOnePhoto() {
    const services = await openStepsFromPhotos();
    await pickPhotos(services, 1);
    await pressButton("Save");
}

async function recordEveryCard() {
    await pressButton("Record voices");
    await recordVoice();
}

async function openOtherStepSet() {
    await pressButton("Saved steps");
    await pressButton(/^Morning/);
}

it("opens Record voices for the new cards", async () => {
    await saveOnePhoto();
    await pressButton("Record voices");
    expect(screen.getByText("Card 1 of 1")).toBeOnTheScreen();
});

it.each([
    ["Not now is pressed", () => pressButton("Not now")],
    ["every card has a voice", recordEveryCard],
    ["another step set opens", openOtherStepSet],
    ["the card edit lock is on", () => turnOnLock("cardEditLock")],
])("disappears when %s", async (_event, endOffer) => {
    await saveOnePhoto();
    await endOffer();
    expect(screen.queryByRole("button", { name: "Record voices" })).toBeNull();
});
