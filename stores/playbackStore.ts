import { createStore } from "zustand";
import type { CardContent } from "@/models/card";
import type { StoreContext } from "./storeContext";

/** How long a silent card shows that it was touched. */
const SILENT_HIGHLIGHT_MS = 600;

/** A `tileKey` identifies one tile, because several tiles can show the same card. */
export interface PlaybackState {
    playingVoicePath: string | null;
    highlightedTileKey: string | null;
    movieTileKey: string | null;
    /** Cards with these voices show the muted icon. */
    failedVoicePaths: string[];
}

export function createPlaybackStore() {
    return createStore<PlaybackState>(() => ({
        playingVoicePath: null,
        highlightedTileKey: null,
        movieTileKey: null,
        failedVoicePaths: [],
    }));
}

export function createPlaybackActions({ services, playbackStore, settingsStore }: StoreContext) {
    const { voicePlayer, fileStore } = services;
    let highlightTimer: ReturnType<typeof setTimeout> | undefined;

    function endVoice(voicePath: string, hasFailed: boolean): void {
        const otherFailedPaths = playbackStore.getState().failedVoicePaths.filter((path) => path !== voicePath);
        playbackStore.setState({
            playingVoicePath: null,
            highlightedTileKey: null,
            failedVoicePaths: hasFailed ? [...otherFailedPaths, voicePath] : otherFailedPaths,
        });
    }

    function stopVoice(): void {
        if (playbackStore.getState().playingVoicePath === null) return;
        voicePlayer.stopVoice();
        playbackStore.setState({ playingVoicePath: null });
    }

    /** Replaces the current voice, or lets it finish when it is `voicePath`. With sound off, nothing plays. */
    function playVoice(voicePath: string | null): void {
        if (voicePath === null || !settingsStore.getState().soundOn) return stopVoice();
        if (voicePath === playbackStore.getState().playingVoicePath) return;

        // The player starts first, so that no subscriber delays the sound.
        voicePlayer.playVoice(fileStore.getUri(voicePath), {
            onFinish: () => endVoice(voicePath, false),
            onError: () => endVoice(voicePath, true),
        });
        playbackStore.setState({ playingVoicePath: voicePath });
    }

    return {
        playVoice,

        /** Plays the card's voice and highlights its tile. With `playsMovie`, a movie also plays on the tile. */
        playCard(card: CardContent, tileKey: string, { playsMovie }: { playsMovie: boolean }): void {
            playVoice(card.voicePath);
            playbackStore.setState({
                highlightedTileKey: tileKey,
                movieTileKey: playsMovie && card.visualType === "movie" ? tileKey : null,
            });

            clearTimeout(highlightTimer);
            if (playbackStore.getState().playingVoicePath === null) {
                highlightTimer = setTimeout(
                    () => playbackStore.setState({ highlightedTileKey: null }),
                    SILENT_HIGHLIGHT_MS,
                );
            }
        },

        stopMovie: () => playbackStore.setState({ movieTileKey: null }),

        stopPlayback(): void {
            stopVoice();
            playbackStore.setState({ highlightedTileKey: null, movieTileKey: null });
        },
    };
}

export type PlaybackActions = ReturnType<typeof createPlaybackActions>;
