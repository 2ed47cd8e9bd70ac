export const stepsEdit = {};
