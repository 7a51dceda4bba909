import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

let firstRoute: Href | null = null;

/** Names the screen to show once there is a navigator. */
export function setFirstRoute(route: Href): void {
  firstRoute = route;
}

function followFirstRoute(): void {
  if (firstRoute) router.push(firstRoute);
  firstRoute = null;
}

export function useFirstRoute(): void {
  useEffect(() => followFirstRoute(), []);
}
