export const tires = {};
