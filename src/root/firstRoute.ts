import { router } from 'expo-router';
import { useEffect } from 'react';

let firstRoute: string | null = null;

/** Names the screen to show once there is a navigator. */
export function setFirstRoute(route: string): void {
  firstRoute = route;
}

function followFirstRoute(): void {
  if (firstRoute) router.push(firstRoute);
  firstRoute = null;
}

export function useFirstRoute(): void {
  useEffect(() => followFirstRoute(), []);
}
