import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from './components/frame/Appearance';
import { ErrorBoundary } from './components/frame/ErrorBoundary';
import { Button } from './components/ui/Button';
import { Busy, EmptyState } from './components/ui/EmptyState';
import { usePlanChecks } from './hooks/usePlan';
import { useSession } from './hooks/useSession';
import { useSettings } from './hooks/useSettings';
import { t } from './i18n';
import { describeError } from './i18n/describeError';
import { RootNavigator } from './navigation/RootNavigator';
import {
  ReopenProvider,
  ServicesProvider,
  StorageProvider,
  useReopen,
  useStorage,
} from './providers/services';
import { type Toast, useToast } from './providers/toasts';
import { RescueScreen } from './screens/rescue/RescueScreen';
import type { Services } from './services';
import { DamagedDataError } from './storage/damage';
import { layout } from './theme/layout';
import { FONT_FILES } from './theme/typography';

function Greeting({ toast }: { toast: Toast }): null {
  const show = useToast();
  useEffect(() => show(toast), [show, toast]);
  return null;
}

function OpenApp({ greeting }: { greeting?: Toast }): ReactNode {
  const { preferences } = useStorage();
  usePlanChecks();
  return (
    <Appearance appearance={useSettings().appearance}>
      <ErrorBoundary onRestart={() => preferences.setState({ openScreens: [] })}>
        <RootNavigator />
      </ErrorBoundary>
      {greeting && <Greeting toast={greeting} />}
    </Appearance>
  );
}

function Unopened({ failure }: { failure: unknown }): ReactNode {
  const reopen = useReopen();
  if (failure instanceof DamagedDataError) return <RescueScreen folder={failure.folder} />;
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.openFailed')}
      detail={describeError(failure)}
    >
      <Button label={t('common.retry')} onPress={reopen} />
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
  const [opened, reopen] = useSession(services);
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
                {session.state === 'open' ? (
                  <StorageProvider value={session.storage}>
                    <OpenApp greeting={session.greeting} />
                    {children}
                  </StorageProvider>
                ) : (
                  <Appearance appearance="system">
                    <Unopened failure={session.failure} />
                  </Appearance>
                )}
              </ReopenProvider>
            </QueryClientProvider>
          </ServicesProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
