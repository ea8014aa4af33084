import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

type Container = NavigationContainerRef<ParamListBase>;

let latest: Container | undefined;

/** React Navigation hands each container to developer tools through this global. */
export function watchNavigator() {
  Object.assign(globalThis, {
    REACT_NAVIGATION_DEVTOOLS: { set: (container: Container) => (latest = container) },
  });
}

/** There is none in a rescue, or after a crash. */
export function openNavigator() {
  return latest?.isReady() ? latest : undefined;
}
