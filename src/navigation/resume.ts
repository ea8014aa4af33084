import type { InitialState, NavigationState } from '@react-navigation/native';
import type { PreferenceValues } from '../storage/preferences';
import { type InInspection, inspectionScreens } from './inspectionScreens';

type OpenScreens = PreferenceValues['openScreens'];

/** Nobody wants to launch into the camera, or into a photo that has since been purged. */
const PASSING_SCREENS = ['Camera', 'Photo', 'Markup', 'MovePhoto', 'FindItem'];

function isResumable({ name }: { name: string }): boolean {
  return name in inspectionScreens && !PASSING_SCREENS.includes(name);
}

export function openScreensOf(state: NavigationState | undefined): OpenScreens {
  return (state?.routes ?? [])
    .filter(isResumable)
    .map(({ name, params }) => ({ name, params: { ...(params as InInspection) } }));
}

export function resumedState(openScreens: OpenScreens): InitialState {
  const routes = [{ name: 'Tabs' }, ...openScreens.filter(isResumable)];
  return { index: routes.length - 1, routes };
}
