export const paint = {};
