import { waitFor } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { logFailure } from "../logger";
import { haptics } from "./haptics";

jest.mock("expo-haptics");
jest.mock("../logger");

describe("playLightImpact", () => {
    it("logs a native rejection instead of leaving it unhandled", async () => {
        const error = new Error("No vibrator");
        impactAsync.mockRejectedValue(error);

        haptics.playLightImpact();

        await waitFor(() => expect(logFailure).toHaveBeenCalledWith("impactAsync", error));
    });
});
