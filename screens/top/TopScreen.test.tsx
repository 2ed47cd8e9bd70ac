import { fireEvent, screen, within } from "@testing-library/react-native";
import { ja } from "@/locales/ja";
import { createFakeServices, HELP_URL } from "@/test/fakes/fakeServices";
import { buildCards, buildDatabase, buildStepSet, getIds } from "@/test/helpers/builders";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { LOCKED_SETTINGS, PASSCODE, WRONG_PASSCODE } from "@/test/helpers/passcode";
import { renderApp } from "@/test/helpers/renderApp";
import { enterPasscode, enterWrongPasscodes } from "@/test/helpers/settings";

const OFFLINE_MESSAGE = "Help needs an internet connection";

const cards = buildCards(5);
const database = buildDatabase({ cards, stepSets: [buildStepSet("Bedtime"), buildStepSet("Morning", getIds(cards))] });

function getStepsButton() {
    return within(screen.getByRole("button", { name: "Steps" }));
}

describe("the Steps button", () => {
    it("shows the name of the open step set", async () => {
        await renderApp({ database, settings: { openStepSetId: "Morning" } });
        expect(getStepsButton().getByText("Morning")).toBeOnTheScreen();
    });

    it("shows the first three pictures of the open step set", async () => {
        await renderApp({ database, settings: { openStepSetId: "Morning" } });
        expect(getStepsButton().getAllByTestId("card-image", { includeHiddenElements: true })).toHaveLength(3);
    });

    it("opens Steps", async () => {
        await renderApp();
        await pressButton("Steps");
        expect(screen.getByText("No saved steps")).toBeOnTheScreen();
    });
});

describe("the Gallery button", () => {
    it("opens Gallery", async () => {
        await renderApp({ database });
        fireEvent.press(screen.getAllByRole("button", { name: "Gallery" })[0]);
        expect(await screen.findByRole("button", { name: "Card 1" })).toBeOnTheScreen();
    });
});

describe("Help", () => {
    it("opens the help page in the browser", async () => {
        const { linking } = await renderApp();
        await pressButton("Help");
        expect(linking.openUrl).toHaveBeenCalledWith(HELP_URL);
    });

    it("opens once on a double tap", async () => {
        const { linking } = await renderApp();
        await pressButton("Help");
        await pressButton("Help");
        expect(linking.openUrl).toHaveBeenCalledTimes(1);
    });

    it.each([
        ["network", "isOnline"],
        ["linking", "openUrl"],
    ])("shows the offline message when %s.%s rejects", async (serviceName, methodName) => {
        const services = await renderApp();
        services[serviceName][methodName].mockRejectedValue(new Error("unavailable"));
        await pressButton("Help");
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    });
});

describe("Help while Settings is locked", () => {
    it("checks the connection before it asks for the passcode", async () => {
        const { network } = await renderApp({ settings: LOCKED_SETTINGS });
        network.isOnline.mockResolvedValue(false);
        await pressButton("Help");
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
        expect(screen.queryByText("Enter the passcode")).toBeNull();
    });

    it.each([
        ["opens on the correct", PASSCODE, 1],
        ["does not open on a wrong", WRONG_PASSCODE, 0],
    ])("%s passcode", async (_description, entry, expectedCallCount) => {
        const { linking } = await renderApp({ settings: LOCKED_SETTINGS });
        await pressButton("Help");
        await enterPasscode(entry);
        expect(linking.openUrl).toHaveBeenCalledTimes(expectedCallCount);
    });

    it("does not unlock Settings", async () => {
        await renderApp({ settings: LOCKED_SETTINGS });
        await pressButton("Help");
        await enterPasscode(PASSCODE);
        await openTab("Settings");
        expect(screen.getByText("Settings are locked.")).toBeOnTheScreen();
    });

    it("shares the lockout with Settings", async () => {
        await renderApp({ settings: LOCKED_SETTINGS });
        await pressButton("Help");
        await enterWrongPasscodes(5);
        await openTab("Settings");
        expect(screen.getByText("Try again in 1:00")).toBeOnTheScreen();
    });
});

it.each([
    ["https://example.com/help/index.html", "https://example.com/help/ja.html"],
    ["https://example.com/help/", "https://example.com/help/ja.html"],
    ["https://example.com/help", "https://example.com/help"],
])("in Japanese, Help with helpUrl %s opens %s", async (helpUrl, expectedUrl) => {
    const services = await renderApp({ services: createFakeServices({ helpUrl, getDeviceLanguage: () => "ja" }) });
    await pressButton(ja.top.help);
    expect(services.linking.openUrl).toHaveBeenCalledWith(expectedUrl);
});
