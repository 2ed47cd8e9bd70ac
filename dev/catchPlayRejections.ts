/**
 * A browser rejects the promise of `play()` when the source is replaced or unplayable. expo-audio and expo-video drop
 * that promise and report failures as events, so each rejection would surface as an uncaught error.
 */
export function catchPlayRejections(): void {
    const originalPlay = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
        return originalPlay.call(this).catch((error: unknown) => console.debug("play() was rejected:", error));
    };
}
