import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Appearance } from './components/frame/Appearance';
import { ErrorBoundary } from './components/frame/ErrorBoundary';
import { Button } from './components/ui/Button';
import { Busy, EmptyState } from './components/ui/EmptyState';
import { failureKind } from './domain/basics/failures';
import { usePlanChecks } from './hooks/usePlan';
import { useSession } from './hooks/useSession';
import { SettingsProvider } from './hooks/useSettings';
import { t } from './i18n';
import { describeError } from './i18n/describeError';
import { RootNavigator } from './navigation/RootNavigator';
import {
  ReopenProvider,
  ServicesProvider,
  StartRescueProvider,
  StorageProvider,
  useReopen,
  useStartRescue,
  useStorage,
} from './providers/services';
import { type Toast, useToast } from './providers/toasts';
import { RescueScreen } from './screens/rescue/RescueScreen';
import type { Services } from './services';
import { layout } from './theme/layout';
import { FONT_FILES } from './theme/typography';

function Greeting({ toast }: { toast: Toast }): null {
  const show = useToast();
  useEffect(() => show(toast), [show, toast]);
  return null;
}

function OpenApp({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = useStorage();
  const settings = useStore(preferences, (values) => values.settings);
  usePlanChecks();
  return (
    <SettingsProvider value={settings}>
      <Appearance appearance={settings.appearance}>
        <ErrorBoundary onRestart={() => preferences.setState({ openScreens: [] })}>
          <RootNavigator />
        </ErrorBoundary>
        {children}
      </Appearance>
    </SettingsProvider>
  );
}

/** Damage can pass for any failure but a full disk, so the others offer the rescue. */
function Unopened({ failure }: { failure: unknown }): ReactNode {
  const reopen = useReopen();
  const startRescue = useStartRescue();
  const retry = <Button label={t('common.retry')} onPress={reopen} />;
  if (failureKind(failure) === 'fullDisk') {
    return (
      <EmptyState
        icon="database-alert-outline"
        title={t('common.noRoomToOpen')}
        detail={t('common.noRoomAdvice')}
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.openFailed')}
      detail={`${describeError(failure)} ${t('backup.rescue.offer')}`}
    >
      {retry}
      <Button compact look="plain" label={t('backup.rescue.title')} onPress={startRescue} />
    </EmptyState>
  );
}

interface Props {
  services: Services;
  /** Mounted beside the screens, with the same storage and cache. */
  children?: ReactNode;
}

export function App({ services, children }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { session: opened, reopen, startRescue } = useSession(services);
  const session = fontsLoaded || fontError ? opened : null;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        {!session || session.state === 'opening' ? (
          <Appearance appearance="system">
            <Busy />
          </Appearance>
        ) : (
          <ServicesProvider value={services}>
            <QueryClientProvider client={session.client}>
              <ReopenProvider value={reopen}>
                <StartRescueProvider value={startRescue}>
                  {session.state === 'open' ? (
                    <StorageProvider value={session.storage}>
                      <OpenApp>
                        {session.greeting && <Greeting toast={session.greeting} />}
                        {children}
                      </OpenApp>
                    </StorageProvider>
                  ) : (
                    <Appearance appearance="system">
                      {session.state === 'rescuing' ? (
                        <RescueScreen rescue={session.rescue} />
                      ) : (
                        <Unopened failure={session.failure} />
                      )}
                    </Appearance>
                  )}
                </StartRescueProvider>
              </ReopenProvider>
            </QueryClientProvider>
          </ServicesProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
