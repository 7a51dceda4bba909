import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RevokeRetries } from '@/features/sharing';
import { CatchUpContext } from '@/lib/CatchUpContext';
import type { Services } from '@/lib/services';
import { ServicesContext } from '@/lib/ServicesContext';
import { SecondTapShield } from '@/shared/components';
import { ColorsContext, darkColors, lightColors } from '@/shared/theme';

import { openApp, type OpenApp } from './openApp';
import { OpenFailedScreen } from './screens/OpenFailedScreen';
import { wakeOnOutsideChanges } from './wakeOnOutsideChanges';

interface AppRootProps {
  openServices(): Promise<Services>;
  children: ReactNode;
}

type Launch = { app: OpenApp } | { error: unknown };

function Providers({ app, children }: { app: OpenApp; children: ReactNode }): ReactNode {
  useEffect(() => wakeOnOutsideChanges(app), [app]);
  return (
    <ServicesContext value={app.services}>
      <CatchUpContext value={app.wake}>
        <QueryClientProvider client={app.queryClient}>
          <RevokeRetries />
          {children}
        </QueryClientProvider>
      </CatchUpContext>
    </ServicesContext>
  );
}

/** Opens the wallet behind the splash screen, then shows its children, or what stood in the way. */
export function AppRoot({ openServices, children }: AppRootProps): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    if (launch) {
      SplashScreen.hide();
      return;
    }
    openServices()
      .then(openApp)
      .then(
        (app) => setLaunch({ app }),
        (error: unknown) => setLaunch({ error }),
      );
  }, [launch, openServices]);

  return (
    <ColorsContext value={colors}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <StatusBar style="auto" />
        <SafeAreaProvider>
          <KeyboardProvider>
            {launch && 'app' in launch && <Providers app={launch.app}>{children}</Providers>}
            {launch && 'error' in launch && (
              <OpenFailedScreen error={launch.error} onRetry={() => setLaunch(null)} />
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
        <SecondTapShield />
      </GestureHandlerRootView>
    </ColorsContext>
  );
}
