export const stepsFromPhotos = {};
