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
  /** By this phone's clock, which may be wrong: only the server can say that a link has ended. */
  expiresAt: IsoInstant;
  /** True once the server has said that the link no longer works. */
  revoked: boolean;
  revokePending: boolean;
}

/** `timeUp`: over by this phone's clock, which the server has yet to confirm. */
export type LinkState = 'live' | 'timeUp' | 'revokePending' | 'ended';

export interface ListedLink extends ShareLink {
  state: LinkState;
  listedAt: Date;
}
