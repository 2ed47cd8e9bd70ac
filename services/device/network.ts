import { getNetworkStateAsync } from "expo-network";
import type { Network } from "../types";

export const network: Network = {
    async isOnline() {
        const { isConnected, isInternetReachable } = await getNetworkStateAsync();
        return isConnected !== false && isInternetReachable !== false;
    },
};
