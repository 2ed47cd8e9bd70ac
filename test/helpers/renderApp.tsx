import { act, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import { createDefaultSettings } from "@/models/settings";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { serializeCopy } from "./builders";
import { PHONE_SIZE, setWindowSize } from "./deviceEvents";

/** Long enough for the autosave to write. */
const AUTOSAVE_TIMEOUT_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Advances the fake clock and settles pending promises. */
export async function advanceTime(durationMs) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function storeDocument(services, key, data) {
    services.keyValueStore.values.set(key, serializeCopy(data));
}

/** Launches the whole app on fakes and a fake clock. Without `database`, it is a fresh install. */
export async function renderApp({ database, settings, services = createFakeServices(), windowSize = PHONE_SIZE } = {}) {
    if (database) storeDocument(services, "database", database);
    if (database || settings)
        storeDocument(services, "settings", { ...createDefaultSettings(services.getDeviceLanguage()), ...settings });

    setWindowSize(windowSize);
    render(<App services={services} />);
    await advanceTime(0);
    return services;
}

export async function relaunchApp(services) {
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    screen.unmount();
    jest.clearAllTimers();
    await renderApp({ services });
}

/** `key` is "database" or "settings". */
export async function readStoredData(services, key) {
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    return JSON.parse(services.keyValueStore.values.get(key)).data;
}

export function getPlayedPaths(services) {
    return services.voicePlayer.playVoice.mock.calls.map(([uri]) => uri.replace(services.fileStore.getUri(""), ""));
}
