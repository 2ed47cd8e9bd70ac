export const recordVoices = {};
