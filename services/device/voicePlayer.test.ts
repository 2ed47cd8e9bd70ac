import { EventEmitter } from "node:events";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createVoicePlayer } from "./voicePlayer";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const createListeners = () => ({ onFinish: jest.fn(), onError: jest.fn() });

/** `play()` never rewinds; only `replace()` returns to the start. */
class NativePlayer extends EventEmitter {
    uri = null;
    currentTime = 0;
    playing = false;
    playsWhenLoaded = false;

    play() {
        this.playing = true;
    }

    pause() {
        this.playing = false;
    }

    replace({ uri }) {
        Object.assign(this, { uri, currentTime: 0, playsWhenLoaded: this.playing, playing: false });
    }

    finishLoading() {
        this.playing ||= this.playsWhenLoaded;
        this.emit("playbackStatusUpdate", { isLoaded: true, error: null });
    }

    finishPlaying() {
        Object.assign(this, { currentTime: 1, playing: false });
        this.emit("playbackStatusUpdate", { didJustFinish: true, error: null });
    }
}

let nativePlayer;
let voicePlayer;
let listeners;

function failNextPlay() {
    jest.spyOn(nativePlayer, "play").mockImplementationOnce(() => {
        throw new Error("Session activation failed");
    });
}

beforeEach(() => {
    jest.resetAllMocks();
    nativePlayer = new NativePlayer();
    createAudioPlayer.mockReturnValue(nativePlayer);
    setAudioModeAsync.mockResolvedValue();
    voicePlayer = createVoicePlayer();
    listeners = createListeners();
});

describe("createVoicePlayer", () => {
    it("selects the speaker and overrides the silent switch", () => {
        expect(setAudioModeAsync).toHaveBeenCalledWith(
            expect.objectContaining({ playsInSilentMode: true, shouldRouteThroughEarpiece: false }),
        );
    });

    it("creates no native player", () => {
        expect(createAudioPlayer).not.toHaveBeenCalled();
    });
});

describe("playVoice", () => {
    it("starts synchronously", () => {
        voicePlayer.playVoice("a.m4a", listeners);

        expect(nativePlayer).toMatchObject({ uri: "a.m4a", playing: true });
    });

    it("shares one native player that keeps the audio session active", () => {
        voicePlayer.playVoice("a.m4a", createListeners());
        voicePlayer.playVoice("b.m4a", createListeners());

        expect(createAudioPlayer.mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
    });

    it("replays a finished voice from the start", () => {
        voicePlayer.playVoice("a.m4a", createListeners());
        nativePlayer.finishPlaying();

        voicePlayer.playVoice("a.m4a", listeners);

        expect(nativePlayer).toMatchObject({ currentTime: 0, playing: true });
    });

    it("calls onFinish once", () => {
        voicePlayer.playVoice("a.m4a", listeners);

        nativePlayer.finishPlaying();
        nativePlayer.finishPlaying();

        expect(listeners.onFinish).toHaveBeenCalledTimes(1);
    });

    it("does not call the listeners of a replaced voice", () => {
        voicePlayer.playVoice("a.m4a", listeners);
        voicePlayer.playVoice("b.m4a", createListeners());

        nativePlayer.finishPlaying();

        expect(listeners.onFinish).not.toHaveBeenCalled();
    });

    it("ignores a late finish event of the replaced voice", () => {
        voicePlayer.playVoice("a.m4a", createListeners());
        voicePlayer.playVoice("b.m4a", listeners);

        nativePlayer.emit("playbackStatusUpdate", { didJustFinish: true, error: null });

        expect(listeners.onFinish).not.toHaveBeenCalled();
    });

    it("calls onError when the file fails to load", () => {
        voicePlayer.playVoice("missing.m4a", listeners);

        nativePlayer.emit("playbackStatusUpdate", { error: "Source error" });

        expect(listeners.onError).toHaveBeenCalledTimes(1);
    });

    describe("when the native play() throws", () => {
        beforeEach(failNextPlay);

        it("does not call onError synchronously", () => {
            voicePlayer.playVoice("a.m4a", listeners);

            expect(listeners.onError).not.toHaveBeenCalled();
        });

        it("calls onError in a microtask", async () => {
            voicePlayer.playVoice("a.m4a", listeners);

            await new Promise(queueMicrotask);

            expect(listeners.onError).toHaveBeenCalledTimes(1);
        });

        it("does not report the failure to the next voice", async () => {
            voicePlayer.playVoice("a.m4a", createListeners());
            voicePlayer.playVoice("b.m4a", listeners);

            await new Promise(queueMicrotask);

            expect(listeners.onError).not.toHaveBeenCalled();
        });
    });
});

describe("stopVoice", () => {
    it("stops a voice that replaced another and is still loading", () => {
        voicePlayer.playVoice("a.m4a", createListeners());
        voicePlayer.playVoice("b.m4a", listeners);

        voicePlayer.stopVoice();
        nativePlayer.finishLoading();

        expect(nativePlayer.playing).toBe(false);
    });

    it("unsubscribes the listeners", () => {
        voicePlayer.playVoice("a.m4a", listeners);

        voicePlayer.stopVoice();
        nativePlayer.finishPlaying();

        expect(listeners.onFinish).not.toHaveBeenCalled();
    });
});
