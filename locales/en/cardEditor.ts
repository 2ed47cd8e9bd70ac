export const cardEditor = {};
