import type { InitialState, NavigationState } from '@react-navigation/native';
import type { StackParams } from '../hooks/useStack';
import { answering } from '../providers/answering';
import type { PreferenceValues } from '../storage/preferences';
import { type InInspection, inspectionScreens } from './inspectionScreens';

type OpenScreens = PreferenceValues['openScreens'];
type Route = NavigationState['routes'][number];

/** Nobody wants to launch into the camera, or into a photo that has since been purged. */
const PASSING_SCREENS = ['Camera', 'PhotoWalk', 'Photo', 'Markup', 'MovePhoto', 'FindItem'];

function isResumable({ name }: { name: string }): boolean {
  return name in inspectionScreens && !PASSING_SCREENS.includes(name);
}

/** A section reopens at the item that was being photographed or answered. */
function paramsToResume({ name, params }: Route, above: Route | undefined): InInspection {
  if (name !== 'Section') return params as InInspection;
  const section = { ...(params as StackParams['Section']) };
  const camera = above?.name === 'Camera' ? (above.params as StackParams['Camera']) : undefined;
  section.focus =
    camera?.subject ?? section.sheet ?? section.focus ?? answering.getState() ?? undefined;
  return section;
}

export function openScreensOf(state: NavigationState | undefined): OpenScreens {
  return (state?.routes ?? []).flatMap((route, index, routes) =>
    isResumable(route)
      ? { name: route.name, params: { ...paramsToResume(route, routes[index + 1]) } }
      : [],
  );
}

export function resumedState(openScreens: OpenScreens): InitialState {
  const routes = [{ name: 'Tabs' }, ...openScreens.filter(isResumable)];
  return { index: routes.length - 1, routes };
}
