import { buildDatabase, buildStepSet } from "./builders";
import { pickFromAlbum } from "./cardEditor";
import { pressButton } from "./interactions";
import { createPickedPhoto } from "./pickedMedia";
import { openSaveView } from "./savedSteps";

/** Launches the app with one empty step set and opens Steps from photos. */
export async function openStepsFromPhotos(options = {}) {
    const services = await openSaveView({
        database: buildDatabase({ stepSets: [buildStepSet("Morning")] }),
        ...options,
    });
    await pressButton("Steps from photos");
    return services;
}

/** Picks "1.jpg" to "<photoCount>.jpg". */
export async function pickPhotos(services, photoCount) {
    const files = Array.from({ length: photoCount }, (_, index) => createPickedPhoto(services, `${index + 1}.jpg`));
    await pickFromAlbum(services, files);
}
