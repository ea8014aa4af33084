import {
  NavigationContainer,
  type NavigationState,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useHandler } from '../hooks/useHandler';
import { useLetGoOfClosed } from '../hooks/useHold';
import { useLookupQueue } from '../hooks/useLookupQueue';
import { useRecoverPickedPhotos } from '../hooks/usePhotos';
import type { ScreenProps, StackParams } from '../hooks/useStack';
import { answering } from '../providers/answering';
import { useStorage } from '../providers/services';
import { useColors } from '../providers/theme';
import { useToast } from '../providers/toasts';
import { ExportListScreen } from '../screens/exports/ExportListScreen';
import { TemplatePickerScreen } from '../screens/start/TemplatePickerScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { type InInspection, inspectionScreens } from './inspectionScreens';
import { MainTabs } from './MainTabs';
import { OpenInspection } from './OpenInspection';
import { openScreensOf, resumedState } from './resume';
import { settingsScreens } from './settingsScreens';
import { templateScreens } from './templateScreens';

declare global {
  interface StackRoutes {
    Tabs: undefined;
    TemplatePicker: undefined;
    ExportList: { search?: string } | undefined;
  }
}

const Stack = createNativeStackNavigator<ParamListBase>();

function stackScreens(screens: {
  [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>>;
}): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}

export function RootNavigator(): ReactNode {
  const { preferences } = useStorage();
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const [initialState] = useState(() => resumedState(preferences.getState().openScreens));
  useRecoverPickedPhotos();
  useLookupQueue();
  useLetGoOfClosed();

  const navigator = useNavigationContainerRef();
  const keepPlace = useHandler(() => {
    // A screen also reports while the app mounts or unmounts, when there is no stack to read.
    if (!navigator.isReady()) return;
    preferences.setState({ openScreens: openScreensOf(navigator.getRootState()) });
  });
  useEffect(() => answering.subscribe(keepPlace), [keepPlace]);

  const toast = useToast();
  const depth = useRef(initialState.routes.length);
  const noteChange = (state: NavigationState | undefined): void => {
    keepPlace();
    // A notice follows the way back, where its Undo still makes sense, but not the way in.
    const newDepth = state?.routes.length ?? 0;
    if (newDepth > depth.current) toast(null);
    depth.current = newDepth;
  };

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={noteChange}
    >
      {/* Every screen is a card: a native modal would cover dialogs and notices. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {stackScreens({
          Tabs: MainTabs,
          TemplatePicker: TemplatePickerScreen,
          ExportList: ExportListScreen,
        })}
        {stackScreens(templateScreens)}
        {stackScreens(settingsScreens)}
        <Stack.Group
          screenLayout={({ route, children }) => (
            <OpenInspection inspectionId={(route.params as InInspection).inspectionId}>
              {children}
            </OpenInspection>
          )}
        >
          {stackScreens(inspectionScreens)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
