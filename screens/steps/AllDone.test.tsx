import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { buildCard, buildDatabase, buildStepSet, buildVoicedCard } from "@/test/helpers/builders";
import { pressButton } from "@/test/helpers/interactions";
import { getPlayedPaths } from "@/test/helpers/renderApp";
import { finishSteps, openSteps } from "@/test/helpers/steps";

const database = buildDatabase({
    cards: [buildCard("Soap"), buildVoicedCard("Ball"), buildVoicedCard("Book")],
    stepSets: [buildStepSet("Wash", ["Soap"], { rewardCardIds: ["Ball", "Book"] })],
});

async function completeRun() {
    const services = await openSteps({ database });
    await finishSteps(1);
    return services;
}

function getTileWidth(name) {
    const tile = within(screen.getByRole("button", { name })).getByTestId("card-tile");
    return StyleSheet.flatten(tile.props.style).width;
}

it("keeps Finished, disabled", async () => {
    await completeRun();
    expect(screen.getByRole("button", { name: "Finished" })).toBeDisabled();
});

it("returns to the first step on Restart", async () => {
    await completeRun();
    await pressButton("Restart");
    expect(screen.getByRole("button", { name: "Step 1: Soap" })).toBeSelected();
});

it("offers each reward", async () => {
    await completeRun();
    expect(screen.getAllByRole("button", { name: /^Reward/ })).toHaveLength(2);
});

it("plays the chosen reward's voice", async () => {
    const services = await completeRun();
    await pressButton("Reward: Book");
    expect(getPlayedPaths(services)).toEqual(["media/Book-3.m4a"]);
});

it("enlarges the chosen reward", async () => {
    await completeRun();
    const offeredWidth = getTileWidth("Reward: Book");
    await pressButton("Reward: Book");
    expect(getTileWidth("Reward: Book")).toBeGreaterThan(offeredWidth);
});

it("replaces the chosen reward with another", async () => {
    await completeRun();
    await pressButton("Reward: Book");
    await pressButton("Reward: Ball");
    expect(screen.getByRole("button", { name: /^Reward/, selected: true })).toHaveAccessibleName("Reward: Ball");
});

it.each(["Restart", "Go back"])("clears the chosen reward on %s", async (buttonName) => {
    await completeRun();
    await pressButton("Reward: Book");
    await pressButton(buttonName);
    await finishSteps(1);
    expect(screen.getByRole("button", { name: "Reward: Book" })).not.toBeSelected();
});
