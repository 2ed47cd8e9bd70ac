export const savedSteps = {};
