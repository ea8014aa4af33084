import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from './components/frame/Appearance';
import { ErrorBoundary } from './components/frame/ErrorBoundary';
import { Button } from './components/ui/Button';
import { Busy, EmptyState } from './components/ui/EmptyState';
import { createQueryClient, inspectionCache } from './hooks/queryClient';
import { useSettings } from './hooks/useSettings';
import { t } from './i18n';
import { describeError } from './i18n/describeError';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesProvider, StorageProvider, useStorage } from './providers/services';
import type { Services } from './services';
import { openStorage } from './storage/openStorage';
import type { Storage } from './storage/storage';
import { layout } from './theme/layout';
import { FONT_FILES } from './theme/typography';

type Session = { storage: Storage; client: QueryClient } | { failure: unknown };

function useSession(services: Services): [Session | null, reopen: () => void] {
  const [session, setSession] = useState<Session | null>(null);
  const closed = session === null;
  useEffect(() => {
    if (!closed) return;
    const client = createQueryClient();
    openStorage(services, inspectionCache(client)).then(
      (storage) => setSession({ storage, client }),
      (failure: unknown) => setSession({ failure }),
    );
  }, [services, closed]);
  return [session, () => setSession(null)];
}

function OpenApp(): ReactNode {
  const { preferences } = useStorage();
  return (
    <Appearance appearance={useSettings().appearance}>
      <ErrorBoundary onRestart={() => preferences.setState({ openScreens: [] })}>
        <RootNavigator />
      </ErrorBoundary>
    </Appearance>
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
        {session && 'storage' in session ? (
          <ServicesProvider value={services}>
            <StorageProvider value={session.storage}>
              <QueryClientProvider client={session.client}>
                <OpenApp />
                {children}
              </QueryClientProvider>
            </StorageProvider>
          </ServicesProvider>
        ) : (
          <Appearance appearance="system">
            {session ? (
              <EmptyState
                icon="database-alert-outline"
                title={t('common.openFailed')}
                detail={describeError(session.failure)}
              >
                <Button label={t('common.retry')} onPress={reopen} />
              </EmptyState>
            ) : (
              <Busy />
            )}
          </Appearance>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
