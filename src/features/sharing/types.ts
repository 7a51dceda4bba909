import type { IsoInstant } from '@/lib/dates';

import type { ShareableField } from './contract';

/** All that it takes to revoke a link. */
export interface ServerShare {
  serverId: string;
  /** Only a link's maker may revoke it. Kept here, it reaches a new phone with a backup. */
  deviceToken: string;
}

export interface ShareLink extends ServerShare {
  id: string;
  /** Null once the document is deleted, which asks for a revoke. */
  documentId: string | null;
  token: string;
  fields: ShareableField[];
  expiresAt: IsoInstant;
  /** True once the server has confirmed it. */
  revoked: boolean;
  revokePending: boolean;
}
