import { act } from "@testing-library/react-native";

const createStores = jest.spyOn(require("@/stores/createStores"), "createStores");

/** Turns on a lock under the open screen. No control can do that, because Settings is another screen. */
export async function turnOnLock(lock) {
    const { settingsStore } = createStores.mock.results.at(-1).value;
    await act(async () => settingsStore.setState({ [lock]: true }));
}
