export const rotaToolPages = {};
