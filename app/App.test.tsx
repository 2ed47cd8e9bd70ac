import { BottomTabBar } from "@react-navigation/bottom-tabs";
import { screen, within } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo } from "react-native";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { buildCard, buildDatabase } from "@/test/helpers/builders";
import { pressHardwareBack, setAppState } from "@/test/helpers/deviceEvents";
import { openTab, pressButton } from "@/test/helpers/interactions";
import { renderApp } from "@/test/helpers/renderApp";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

const database = buildDatabase({ cards: [buildCard("Grandma")] });

afterEach(() => jest.clearAllMocks());

describe("splash screen", () => {
    it("stays while the data is loading", async () => {
        const services = createFakeServices();
        services.keyValueStore.getItem = () => new Promise(() => {});
        await renderApp({ services });
        expect(SplashScreen.hide).not.toHaveBeenCalled();
    });

    it("hides when the data has loaded", async () => {
        await renderApp();
        expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
    });
});

it("shows the five tabs in order", async () => {
    await renderApp({ database });
    const tabs = within(screen.UNSAFE_getByType(BottomTabBar)).getAllByLabelText(/./);
    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
        "Top",
        "Talk",
        "Gallery",
        "Create a card",
        "Settings",
    ]);
});

it("shows the interface in Japanese on a Japanese device", async () => {
    await renderApp({ services: createFakeServices({ getDeviceLanguage: () => "ja" }) });
    expect(screen.getByRole("heading", { name: "いっぽ" })).toBeOnTheScreen();
});

it("does not scale the text of the tab header and the tab bar, which have fixed heights", async () => {
    await renderApp({ database });
    await openTab("Talk");
    expect(screen.getAllByText("Talk").map((text) => text.props.allowFontScaling)).toEqual([false, false]);
});

describe("after a failed read", () => {
    async function launchWithUnreadableDatabase() {
        const services = createFakeServices();
        const { getItem } = services.keyValueStore;
        services.keyValueStore.getItem = (key) =>
            key === "database" ? Promise.reject(new Error("EIO")) : getItem(key);
        await renderApp({ database, services });
        return { restoreReads: () => (services.keyValueStore.getItem = getItem) };
    }

    it("tells the supporter", async () => {
        await launchWithUnreadableDatabase();
        expect(screen.getByText("Your cards could not be opened")).toBeOnTheScreen();
    });

    it("shows the starter cards on Continue", async () => {
        await launchWithUnreadableDatabase();
        await pressButton("Continue");
        await openTab("Talk");
        expect(screen.getByRole("button", { name: "Help me" })).toBeOnTheScreen();
    });

    it("closes the message on Android's Back button", async () => {
        await launchWithUnreadableDatabase();
        await pressHardwareBack();
        expect(screen.queryByText("Your cards could not be opened")).toBeNull();
    });

    it("shows the stored cards when Try again can read them", async () => {
        const { restoreReads } = await launchWithUnreadableDatabase();
        restoreReads();
        await pressButton("Try again");
        await openTab("Talk");
        expect(screen.getByRole("button", { name: "Grandma" })).toBeOnTheScreen();
    });

    it("says so when Try again fails too", async () => {
        await launchWithUnreadableDatabase();
        await pressButton("Try again");
        expect(screen.getByText("The data still cannot be opened")).toBeOnTheScreen();
    });
});

it("tells the supporter when the settings are unusable", async () => {
    const services = createFakeServices();
    services.keyValueStore.values.set("settings", "{");
    await renderApp({ services });
    expect(screen.getByText("Your settings could not be opened")).toBeOnTheScreen();
});

describe("after a render error", () => {
    function ThrowingPager() {
        throw new Error("render failed");
    }

    beforeEach(async () => {
        jest.spyOn(console, "error").mockImplementation(() => {});
        await renderApp({ database, services: createFakeServices({ Pager: ThrowingPager }) });
        await openTab("Talk");
    });
    afterEach(() => console.error.mockRestore());

    it("shows the error screen", () => {
        expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    });

    it("returns to Top on Try again", async () => {
        await pressButton("Try again");
        expect(screen.getByRole("button", { name: "Steps" })).toBeOnTheScreen();
    });
});

it("follows a change of the device language on returning to the foreground", async () => {
    const services = await renderApp();
    services.getDeviceLanguage = () => "ja";
    await setAppState("active");
    expect(screen.getByText("いっぽ")).toBeOnTheScreen();
});

describe("toasts", () => {
    beforeEach(() => renderApp({ settings: { cardEditLock: true }, database }));

    it("are announced to screen readers", async () => {
        await openTab("Create a card");
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Card editing is locked");
    });

    it("do not stack", async () => {
        await openTab("Create a card");
        await openTab("Create a card");
        expect(screen.getAllByText("Card editing is locked")).toHaveLength(1);
    });
});
