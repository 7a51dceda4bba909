import { type Href, router } from 'expo-router';

/** One of the app's routes, written out. */
export type Path = Extract<Href, string>;

/** A screen that a link opened may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
