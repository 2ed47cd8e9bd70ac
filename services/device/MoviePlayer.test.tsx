import { EventEmitter } from "expo";
import { render, screen } from "@testing-library/react-native";
import { useVideoPlayer, VideoView } from "expo-video";
import { MoviePlayer } from "./MoviePlayer";

jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }));

let player;

beforeEach(() => {
    player = Object.assign(new EventEmitter(), {
        loop: false,
        muted: false,
        play: jest.fn(() => ({ muted: player.muted })),
    });
    useVideoPlayer.mockImplementation((_source, configurePlayer) => {
        configurePlayer(player);
        return player;
    });
});

describe("MoviePlayer", () => {
    it.each([true, false])("starts playing with muted %s", (isMuted) => {
        render(<MoviePlayer uri="movie.mp4" isMuted={isMuted} />);

        expect(player.play).toHaveReturnedWith({ muted: isMuted });
    });

    it("does not restart when its props change", () => {
        render(<MoviePlayer uri="movie.mp4" isMuted={false} />);

        screen.rerender(<MoviePlayer uri="movie.mp4" isMuted onFinish={jest.fn()} />);

        expect(player.play).toHaveBeenCalledTimes(1);
    });

    it("plays the movie once", () => {
        render(<MoviePlayer uri="movie.mp4" isMuted />);

        expect(player.loop).toBe(false);
    });

    it("mixes with a playing voice", () => {
        render(<MoviePlayer uri="movie.mp4" isMuted />);

        expect(player.audioMixingMode).toBe("mixWithOthers");
    });

    it("does not send the movie to an AirPlay device", () => {
        render(<MoviePlayer uri="movie.mp4" isMuted />);

        expect(player.allowsExternalPlayback).toBe(false);
    });

    it.each([
        ["contentFit", "contain"],
        ["nativeControls", false],
        ["allowsVideoFrameAnalysis", false],
        ["surfaceType", "textureView"],
    ])("sets %s to %s", (propName, expectedValue) => {
        render(<MoviePlayer uri="movie.mp4" isMuted />);

        expect(screen.UNSAFE_getByType(VideoView)).toHaveProp(propName, expectedValue);
    });

    it("calls onFinish at the end of the movie", () => {
        const onFinish = jest.fn();
        render(<MoviePlayer uri="movie.mp4" isMuted onFinish={onFinish} />);

        player.emit("playToEnd");

        expect(onFinish).toHaveBeenCalledTimes(1);
    });

    it.each([
        ["error", 1],
        ["readyToPlay", 0],
    ])("on the status %s calls onError %d times", (status, expectedCount) => {
        const onError = jest.fn();
        render(<MoviePlayer uri="movie.mp4" isMuted onError={onError} />);

        player.emit("statusChange", { status });

        expect(onError).toHaveBeenCalledTimes(expectedCount);
    });
});
