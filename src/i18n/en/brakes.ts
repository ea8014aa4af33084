export const brakes = {};
