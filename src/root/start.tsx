import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import type { Services } from '@/lib/services';

import { AppRoot } from './AppRoot';

/** Runs the app on the services that an entry point hands in. `Frame` goes around its screens. */
export function start(
  openServices: () => Promise<Services>,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const routes = require.context('../app');

  function App(): ReactNode {
    return (
      <AppRoot openServices={openServices}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </AppRoot>
    );
  }

  SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
