import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { MoviePlayerProps } from "../types";

function configurePlayer(player: VideoPlayer): void {
    // A muted movie plays on a card together with that card's voice.
    player.audioMixingMode = "mixWithOthers";
    player.allowsExternalPlayback = false;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
    player.muted = isMuted;
}

export function MoviePlayer({ uri, isMuted, onFinish, onError }: MoviePlayerProps) {
    const player = useVideoPlayer({ uri }, configurePlayer);

    useEventListener(player, "playToEnd", () => onFinish?.());
    useEventListener(player, "statusChange", ({ status }) => {
        if (status === "error") onError?.();
    });
    useEffect(() => setMuted(player, isMuted), [player, isMuted]);
    useEffect(() => {
        player.play();
    }, [player]);

    return (
        <View style={styles.container}>
            <VideoView
                player={player}
                style={styles.video}
                contentFit="contain"
                nativeControls={false}
                allowsVideoFrameAnalysis={false}
                // Android's default SurfaceView is not clipped to a card's rounded corners.
                surfaceType="textureView"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
    video: { width: "100%", height: "100%" },
});
