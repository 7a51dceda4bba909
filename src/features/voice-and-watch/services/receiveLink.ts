import { type Href, router } from 'expo-router';

import { routeForLink } from '../utils/routeForLink';

/** Takes each link from the system. It gives the route to start at, or null once it has led there. */
export function receiveLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const route = routeForLink(path);
  if (initial) return route;

  // Left to itself, the router drops a link that arrives before the first unlock.
  router.navigate(route as Href);
  return null;
}
