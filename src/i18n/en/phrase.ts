export const phrase = {};
