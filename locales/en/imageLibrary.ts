export const imageLibrary = {};
