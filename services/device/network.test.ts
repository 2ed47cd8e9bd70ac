import { getNetworkStateAsync } from "expo-network";
import { network } from "./network";

jest.mock("expo-network");

describe("isOnline", () => {
    it.each([
        [{ isConnected: true, isInternetReachable: true }, true],
        [{ isConnected: true }, true],
        [{ isConnected: true, isInternetReachable: false }, false],
        [{ isConnected: false, isInternetReachable: true }, false],
    ])("for the state %j resolves to %s", async (state, expected) => {
        getNetworkStateAsync.mockResolvedValue(state);

        await expect(network.isOnline()).resolves.toBe(expected);
    });
});
