export { RootLayout as default } from '@/root/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/root/screens/CrashScreen';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
