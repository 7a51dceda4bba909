import { ChipLinkError } from '@/lib/services/chipTransport';

import { AccessDeniedError, accessKeys, type ChipAccess } from './accessKey';
import { performBac } from './bac';
import { type OpenChannel, performPace } from './pace';
import { type PaceOffer, readPaceOffers } from './paceOffers';
import { nullIfUnreadable, UnsupportedError } from '../ber/errors';
import type { RandomBytes } from '../crypto/random';
import { CHIP_FILES } from '../files/chipFiles';
import { FileReader } from '../files/FileReader';
import { type Send, STATUS, STATUS_FAMILY } from '../messaging/apdu';
import { SELECT_PASSPORT_APPLICATION, selectFile, selectMasterFile } from '../messaging/commands';

export type AccessProtocol = 'pace' | 'bac';

export interface OpenChip extends OpenChannel {
  protocol: AccessProtocol;
}

/** Null when the chip has no readable EF.CardAccess. */
async function fetchPaceOffers(send: Send): Promise<PaceOffer[] | null> {
  // iOS selects the passport application before it hands the chip over, and the file is outside.
  await selectMasterFile(send);
  if ((await send(selectFile(CHIP_FILES.cardAccess.id))).status !== STATUS.ok) return null;
  const cardAccess = await new FileReader(send).readIfSound(CHIP_FILES.cardAccess);
  return cardAccess && nullIfUnreadable(() => readPaceOffers(cardAccess));
}

async function selectPassport(send: Send): Promise<void> {
  const { status } = await send(SELECT_PASSPORT_APPLICATION);
  if (status === STATUS.notAllowed) throw new AccessDeniedError(status);
  // What answered is some other card, such as a bank card in the passport's cover.
  if (status !== STATUS.ok) throw new ChipLinkError('notFound');
}

function isWrongKey(error: unknown): boolean {
  return (
    error instanceof AccessDeniedError && error.status >> 8 === STATUS_FAMILY.authenticationFailed
  );
}

/** The chip access procedure (ICAO 9303-11 §4.2): PACE where it is offered and works, else BAC. */
export async function gainAccess(
  send: Send,
  access: ChipAccess,
  randomBytes: RandomBytes,
): Promise<OpenChip> {
  const offers = await fetchPaceOffers(send);

  async function open(protocol: AccessProtocol, key: Uint8Array): Promise<OpenChannel> {
    if (protocol === 'bac') {
      await selectPassport(send);
      return { channel: await performBac(send, key, randomBytes), mappingProof: null };
    }
    const opened = await performPace(send, offers ?? [], key, randomBytes);
    await selectPassport((command) => opened.channel.send(command));
    return opened;
  }

  const protocols: AccessProtocol[] = offers?.length ? ['pace', 'bac'] : ['bac'];
  const refusals: unknown[] = [];
  for (const protocol of protocols) {
    for (const key of accessKeys(access)) {
      try {
        return { protocol, ...(await open(protocol, key)) };
      } catch (error) {
        if (error instanceof ChipLinkError && error.failure !== 'notFound') throw error;
        refusals.push(error);
      }
    }
  }

  const wrongKey = refusals.find(isWrongKey);
  if (wrongKey) throw wrongKey;
  // Asking the holder to check the number would be wrong when no number could open this chip.
  if (offers?.length === 0) {
    throw new UnsupportedError('The chip opens only with a kind of PACE that is not supported.');
  }
  throw refusals[0];
}
