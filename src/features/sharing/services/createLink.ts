import { bytesToHex } from '@noble/hashes/utils.js';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import { documentStatus, isActive, type TravelDocument } from '@/features/documents/headless';
import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { ApiRefusal, callApi, loadDeviceToken } from '@/lib/api';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import {
  type CreateShareRequest,
  createShareResponseSchema,
  serverIdOf,
  type ShareableField,
  type ShareDurationHours,
  TOKEN_BYTES,
} from '../contract';
import { strings } from '../strings';
import type { ShareLink } from '../types';
import { beingCreated, linkTable, unansweredTable } from './linkStorage';
import { filledFields, sharedFields } from '../utils/sharedFields';

interface LinkOrder {
  document: TravelDocument;
  fields: ShareableField[];
  hours: ShareDurationHours;
}

function explain(error: unknown): string {
  if (!(error instanceof ApiRefusal)) return strings.noAnswer;
  return error.status === 429 || error.status >= 500 ? strings.busy : strings.refused;
}

async function upload(
  apiUrl: string,
  link: ShareLink,
  { document, hours }: LinkOrder,
): Promise<void> {
  const { token, expiresAt, deviceToken } = link;
  const request: CreateShareRequest = {
    token,
    fields: sharedFields(document, link.fields),
    expiresAt,
  };
  const sentAt = subHours(expiresAt, hours).toISOString();
  try {
    const answer = await callApi(apiUrl, {
      method: 'POST',
      path: `/shares?sentAt=${sentAt}`,
      deviceToken,
      contentType: 'application/json',
      body: JSON.stringify(request),
    });
    createShareResponseSchema.parse(answer);
  } catch (error) {
    throw new UserError(explain(error), { cause: error });
  }
}

async function newLink(
  services: Services,
  { document, fields, hours }: LinkOrder,
): Promise<ShareLink> {
  const token = bytesToHex(await services.random.bytes(TOKEN_BYTES));
  return {
    id: services.random.id(),
    documentId: document.id,
    token,
    fields: filledFields(document, fields),
    expiresAt: addHours(services.clock.now(), hours).toISOString(),
    revoked: false,
    revokePending: false,
    serverId: serverIdOf(token),
    deviceToken: await loadDeviceToken(services),
  };
}

export async function createLink(services: Services, order: LinkOrder): Promise<ShareLink> {
  const { database, network, clock } = services;
  const status = documentStatus(order.document.expiryDate, clock.today());
  if (!(await readIsPro(database))) throw new NeedsProError('sharing');
  if (!isActive(status)) throw new UserError(strings.notActive);
  if (network.apiUrl === null) throw new UserError(strings.noServer);
  if (!(await network.isOnline())) throw new UserError(strings.offline);

  const link = await newLink(services, order);
  const { serverId, deviceToken } = link;
  beingCreated.add(serverId);
  try {
    // Noted first: whatever goes wrong from here, even the app being killed, the link is revoked.
    await unansweredTable.put(database, { serverId, deviceToken });
    await upload(network.apiUrl, link, order);
    await database.transaction(async (sql) => {
      await linkTable.put(sql, link);
      await unansweredTable.remove(sql, serverId);
    });
    return link;
  } finally {
    beingCreated.delete(serverId);
  }
}
