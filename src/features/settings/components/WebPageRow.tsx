import type { ReactNode } from 'react';

import { useAction } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Row } from '@/shared/components';

interface WebPageRowProps {
  icon: string;
  title: string;
  path: string;
}

/** Opens a page of Stampfold's server in the browser. A build without a server has no such row. */
export function WebPageRow({ path, ...row }: WebPageRowProps): ReactNode {
  const { apiUrl } = useServices().network;
  const opening = useAction(({ system }, url: string) => system.openUrl(url));
  if (apiUrl === null) return null;
  return <Row {...row} role="link" onPress={() => opening.mutate(apiUrl + path)} />;
}
