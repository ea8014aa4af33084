// UNBUILT
export const templateScreens = {};
