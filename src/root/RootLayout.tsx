import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useAutomaticBackups } from '@/features/backup';
import { AfterUnlock, LockGate } from '@/features/lock';
import { useReminderTaps } from '@/features/reminders';
import { useQuickActions } from '@/features/voice-and-watch';
import { dismissQuestion, OverlayHost } from '@/shared/components';
import { darkColors, useColors } from '@/shared/theme';

import { useFirstRoute } from './firstRoute';

function Navigator(): ReactNode {
  const colors = useColors();
  const base = colors === darkColors ? DarkTheme : DefaultTheme;
  useFirstRoute();
  useReminderTaps();
  useQuickActions();
  useAutomaticBackups();

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
      <Stack
        screenOptions={{ headerShown: false }}
        // A question is about the screen that asked it, which a link or a notification can take away.
        screenListeners={{ state: dismissQuestion }}
        screenLayout={({ children }) => <AfterUnlock>{children}</AfterUnlock>}
      />
    </ThemeProvider>
  );
}

/** The lock is above the navigator and the sheets, so that no link or tap gets past it. */
export function RootLayout(): ReactNode {
  return (
    <LockGate>
      <OverlayHost>
        <Navigator />
      </OverlayHost>
    </LockGate>
  );
}
