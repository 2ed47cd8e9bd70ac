import { resizeImage } from "@/services/device/resizeImage";

function loadFirstFrame(uri: string): Promise<HTMLVideoElement> {
    return new Promise((resolve, reject) => {
        const video = document.createElement("video");
        // A frame can be drawn only after a seek; at "loadeddata" it may still be blank.
        video.onloadeddata = () => (video.currentTime = 0);
        video.onseeked = () => resolve(video);
        video.onerror = () => reject(new Error(`Cannot load the movie at ${uri}: ${video.error?.message}`));
        video.preload = "auto";
        video.src = uri;
    });
}

export async function createMovieThumbnail(uri: string, maxSizePx: number): Promise<string> {
    const video = await loadFirstFrame(uri);
    const canvas = document.createElement("canvas");
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext("2d")?.drawImage(video, 0, 0);
    return resizeImage(canvas.toDataURL(), maxSizePx, "jpg");
}
