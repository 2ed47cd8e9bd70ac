import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { buildCard, buildDatabase, buildStepSet } from "@/test/helpers/builders";
import { pressHardwareBack } from "@/test/helpers/deviceEvents";
import { doubleTapCard, dragCard, getPadPoint } from "@/test/helpers/gallery";
import { findAncestor, openTab, pressButton } from "@/test/helpers/interactions";
import { readStoredData, relaunchApp, renderApp } from "@/test/helpers/renderApp";
import { openScreen } from "@/test/helpers/routes";
import { swipeStepSetRow } from "@/test/helpers/savedSteps";
import { setSwitch } from "@/test/helpers/settings";

const database = buildDatabase({
    cards: [buildCard("Soap"), buildCard("Towel")],
    stepSets: [buildStepSet("Empty"), buildStepSet("Washing", ["Soap", "Towel"])],
});

async function enableSetting(label) {
    await openTab("Settings");
    await setSwitch(label, true);
}

describe("check 10: steps edit lock", () => {
    it("hides the pencil in Steps", async () => {
        await renderApp({ database, settings: { openStepSetId: "Washing" } });
        await enableSetting("Lock steps editing");
        await openScreen("Steps");
        expect(screen.getByText("1 / 2")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Edit steps" })).toBeNull();
    });
});

it.each([
    ["Lock steps editing", "Edit steps", "Steps"],
    ["Lock steps editing", "Add cards", "Steps"],
    ["Lock steps editing", "New", "the save view"],
    ["Lock steps editing", "Ready-made steps", "the save view"],
    ["Lock steps editing", "Steps from photos", "the save view"],
    ["Lock steps editing", "More for Washing", "the save view"],
    ["Lock card editing", "Steps from photos", "the save view"],
    ["Lock card editing", "New card", "edit mode"],
    ["Lock card editing", "Record voices", "edit mode"],
    ["Lock card editing", "Page menu", "Gallery"],
])("%s removes %s from %s", async (lockLabel, name, screenName) => {
    await renderApp({ database });
    await openScreen(screenName);
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();

    await enableSetting(lockLabel);
    await openScreen(screenName);
    expect(screen.queryByRole("button", { name })).toBeNull();
});

describe("with the steps edit lock on", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp({ database });
        await enableSetting("Lock steps editing");
        await openScreen("the save view");
    });

    it("a step set can still be opened", async () => {
        await pressButton("Washing, 2 cards");
        expect(screen.getByText("1 / 2")).toBeOnTheScreen();
    });

    it("a swipe reveals no action", async () => {
        await swipeStepSetRow("Washing, 2 cards");
        expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
    });

    it("a row has no accessibility action", () => {
        expect(screen.getByRole("button", { name: "Washing, 2 cards" })).toHaveProp("accessibilityActions", []);
    });

    it("an empty set does not mention the pencil, also after a relaunch", async () => {
        await relaunchApp(services);
        await openScreen("Steps");
        expect(screen.getByText("No cards yet")).toBeOnTheScreen();
    });
});

describe("edit mode that was open before the steps edit lock", () => {
    it.each([
        ["the Top tab", () => openTab("Top")],
        ["Android's Back button", pressHardwareBack],
    ])("is not reached through %s", async (_description, leaveSettings) => {
        await renderApp({ database });
        await openScreen("edit mode");
        await enableSetting("Lock steps editing");
        await leaveSettings();
        expect(screen.getByRole("button", { name: "Help" })).toBeOnTheScreen();
    });
});

describe("with the card edit lock on", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp({ database });
        await enableSetting("Lock card editing");
        await openScreen("Gallery");
    });

    it("the Create tab is greyed out", () => {
        const tabContent = findAncestor(
            screen.getByText("Create a card"),
            ({ props }) => StyleSheet.flatten(props.style)?.opacity,
        );
        expect(tabContent).toHaveStyle({ opacity: 0.35 });
    });

    it("the Create tab is disabled for screen readers", () => {
        expect(screen.getByLabelText("Create a card")).toBeDisabled();
    });

    it("the Create tab says that editing is locked", async () => {
        await openTab("Create a card");
        expect(screen.getByText("Card editing is locked")).toBeOnTheScreen();
    });

    it("a double tap opens no editor", async () => {
        await doubleTapCard("Soap");
        expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
    });

    it("a drag to the trash changes nothing", async () => {
        await dragCard("Soap", getPadPoint("trash"));
        expect(await readStoredData(services, "database")).toEqual(database);
    });
});
