import { openSettings, openURL } from "expo-linking";
import { linking } from "./linking";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

describe("linking", () => {
    it("openUrl rejects when no browser can be launched", async () => {
        openURL.mockRejectedValue(new Error("No activity found"));

        await expect(linking.openUrl("https://localhost/help")).rejects.toThrow("No activity found");
    });

    it("openSystemSettings rejects when the settings cannot be opened", async () => {
        openSettings.mockRejectedValue(new Error("Unable to open app settings"));

        await expect(linking.openSystemSettings()).rejects.toThrow("Unable to open app settings");
    });
});
