import { screen } from "@testing-library/react-native";
import { pressButton } from "@/test/helpers/interactions";
import { renderApp } from "@/test/helpers/renderApp";

describe("check 12: Help offline", () => {
    let services;

    beforeEach(async () => {
        services = await renderApp();
        services.network.isOnline.mockResolvedValue(false);
        await pressButton("Help");
    });

    it("shows the offline message", () => {
        expect(screen.getByText("Help needs an internet connection")).toBeOnTheScreen();
    });

    it("does not open the browser", () => {
        expect(services.linking.openUrl).not.toHaveBeenCalled();
    });

    it("leaves the rest of the app working", async () => {
        await pressButton("Steps");
        await pressButton("Ready-made steps");
        await pressButton("Wash hands");
        expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    });
});
