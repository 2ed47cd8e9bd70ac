import { waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { getLoggedMessages } from "@/test/helpers/logs";
import { haptics } from "./haptics";

jest.mock("expo-haptics");

describe("playLightImpact", () => {
    it("requests the light style", () => {
        impactAsync.mockResolvedValue();

        haptics.playLightImpact();

        expect(impactAsync).toHaveBeenLastCalledWith("light");
    });

    it("logs a native rejection instead of leaving it unhandled", async () => {
        impactAsync.mockRejectedValue(new Error("No vibrator"));

        haptics.playLightImpact();

        await waitFor(() => expect(getLoggedMessages()).toEqual(["impactAsync failed: Error: No vibrator"]));
    });
});
