import { routeForLink } from '@/features/companions';

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path);
}
