declare global {
  interface StackRoutes {
    Restore: undefined;
  }
}

// UNBUILT
export const settingsScreens = {};
