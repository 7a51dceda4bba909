import { fromBase64 } from '@exodus/bytes/base64.js';

import {
  type ChipFacts,
  checkKeptRead,
  findKeptRead,
  hasLostIssuer,
  mayGainIssuer,
  readKeptFiles,
  type ReadSummary,
} from '@/features/chip/headless';
import {
  documentStatus,
  documentTable,
  isActive,
  type TravelDocument,
} from '@/features/documents/headless';
import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { OpenCard, VerifiedCard, VoidReason } from '../types';
import { missingRequirements } from '../utils/requirements';

type Storage = Pick<Services, 'database' | 'files' | 'clock' | 'random'>;

// A document has one card at most, so that is what a card is found by.
const cardTable = defineTable<VerifiedCard>('verifiedCards', {
  key: 'documentId',
  booleans: ['wasReset'],
  json: ['facts'],
});

/** Hashes the card with the files that are kept now. Gives null when one of them cannot be read. */
async function computeHash(
  services: Storage,
  { id, chipPhotoPath }: TravelDocument,
  card: Pick<VerifiedCard, 'issuedAt' | 'facts'>,
): Promise<string | null> {
  const { hashPayload } = await import('../utils/payload');
  try {
    const files = await readKeptFiles(services, id);
    if (chipPhotoPath !== null) files.portrait = await services.files.read(chipPhotoPath);
    return hashPayload(card, files);
  } catch {
    return null;
  }
}

/** By the chip's date, since a record can name the same day in another century. */
function hasExpired({ clock }: Storage, { holder }: ChipFacts): boolean {
  return !isActive(documentStatus(holder.expiryDate, clock.today()));
}

async function findEligiblePassport(
  services: Storage,
  documentId: string,
): Promise<TravelDocument> {
  const { database, clock } = services;
  const document = await documentTable.find(database, documentId);
  if (document?.type !== 'passport') throw new UserError(strings.passportsOnly);

  const kept = await findKeptRead(services, documentId);
  const isVerified = document.nfcVerified && kept?.originalChip !== 'notChecked';
  const isPro = await readIsPro(database);
  const [missing] = missingRequirements(document, { isPro, isVerified }, clock.today());
  if (missing === 'pro') throw new NeedsProError('verifiedCard');
  if (missing) throw new UserError(strings.requirements[missing].missing);
  if (kept?.originalChip === 'notTried') throw new UserError(strings.copyCheckNotTried);
  return document;
}

/** Makes a card from the kept chip files, checked afresh. It replaces the last one, on its paper. */
export async function issueCard(services: Storage, documentId: string): Promise<VerifiedCard> {
  const { database, clock, random } = services;
  const document = await findEligiblePassport(services, documentId);
  const issuedAt = clock.now().toISOString();
  const facts = await checkKeptRead(services, documentId);
  const payloadHash = facts && (await computeHash(services, document, { issuedAt, facts }));
  if (!facts || !payloadHash) throw new UserError(strings.keptReadDamaged);
  if (hasExpired(services, facts)) throw new UserError(strings.requirements.unexpired.missing);

  const paper = (await cardTable.find(database, documentId))?.paper ?? 'ivory';
  const card = {
    id: random.id(),
    documentId,
    issuedAt,
    payloadHash,
    facts,
    paper,
    wasReset: false,
  };
  await cardTable.put(database, card);
  return card;
}

async function findVoidReason(
  services: Storage,
  document: TravelDocument,
  card: VerifiedCard,
): Promise<VoidReason | null> {
  if (document.lostOn !== null) return 'lost';
  if (document.replacedById !== null) return 'replaced';
  if (card.wasReset) return 'reset';
  if (hasExpired(services, card.facts)) return 'expired';
  if (card.facts.originalChip === 'notChecked') return 'notProved';
  if ((await computeHash(services, document, card)) !== card.payloadHash) return 'hashDiffers';
  if (await hasLostIssuer(services.database, card.facts)) return 'issuerLost';
  return null;
}

/** Release 1.0 guessed a birth's century, and said "not offered" without looking at DG14. */
function withoutGuesses(facts: ChipFacts, kept: ReadSummary): ChipFacts {
  const missedOffer = facts.originalChip === 'notOffered' && kept.originalChip !== 'notOffered';
  return {
    ...facts,
    holder: { ...facts.holder, birthDate: kept.holder.birthDate },
    originalChip: missedOffer ? 'notTried' : facts.originalChip,
  };
}

async function findGain(
  { database }: Storage,
  { facts, issuedAt }: VerifiedCard,
  kept: ReadSummary,
): Promise<OpenCard['mayGain']> {
  if (await mayGainIssuer(database, facts, issuedAt)) return 'issuer';
  return kept.originalChip === 'passed' && facts.originalChip !== 'passed' ? 'originalChip' : null;
}

/** Checks a document's card, hash and all. Gives null when it has none, or Pro has lapsed. */
export async function openCard(services: Storage, documentId: string): Promise<OpenCard | null> {
  const { database } = services;
  const card = await cardTable.find(database, documentId);
  const document = card && (await documentTable.find(database, documentId));
  if (!card || !document || !(await readIsPro(database))) return null;

  const voidReason = await findVoidReason(services, document, card);
  const kept = voidReason ? null : await findKeptRead(services, documentId);
  if (!kept)
    return { ...card, voidReason: voidReason ?? 'hashDiffers', photoPath: null, mayGain: null };
  return {
    ...card,
    facts: withoutGuesses(card.facts, kept),
    voidReason: null,
    photoPath: document.chipPhotoPath,
    mayGain: await findGain(services, card, kept),
  };
}

export function choosePaper(
  { database }: Storage,
  { documentId, paper }: Pick<VerifiedCard, 'documentId' | 'paper'>,
): Promise<void> {
  return cardTable.update(database, documentId, { paper });
}

export function deleteCard({ database }: Storage, documentId: string): Promise<void> {
  return cardTable.remove(database, documentId);
}

interface CardExport {
  documentId: string;
  /** Gives the card as a PNG, in base64. */
  capture(): Promise<string>;
}

/** Checks the card once more, and hands its image to the share sheet. */
export async function exportCard(
  services: Storage & Pick<Services, 'tempFiles' | 'system'>,
  { documentId, capture }: CardExport,
): Promise<void> {
  const card = await openCard(services, documentId);
  if (!card || card.voidReason) throw new UserError(strings.nothingToExport);

  const uri = await services.tempFiles.write(strings.fileName, fromBase64(await capture()));
  await services.system.shareFile(uri, 'image/png');
}
