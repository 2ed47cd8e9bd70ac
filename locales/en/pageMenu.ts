export const pageMenu = {};
