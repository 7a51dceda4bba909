import type { Draft } from '@/features/documents';
import type { Services } from '@/lib/services';

import {
  combineResults,
  extractFields,
  fillGaps,
  isAamva,
  type SmartFillResult,
} from '../smartfill';
import { strings } from '../strings';
import { allowedCloudUrl, readInCloud } from './cloudFill';
import type { SealedSide } from './readSide';
import { valuesFromCard } from '../utils/drafts';

const BARCODE_COUNTRIES = ['USA', 'CAN'];

function isEmpty({ fields }: SmartFillResult): boolean {
  return Object.keys(fields).length === 0;
}

function noticeAbout(result: SmartFillResult, hasBarcode: boolean): string | undefined {
  if (isEmpty(result)) return strings.smartFill.nothingRead;

  const { type, issuingCountry = '' } = result.fields;
  const carriesBarcode = type === 'driver_licence' && BARCODE_COUNTRIES.includes(issuingCountry);
  return carriesBarcode && !hasBarcode ? strings.smartFill.barcodeMissed : undefined;
}

/**
 * Review's draft from a card's front and, if there is one, its back. Where the private cloud is
 * allowed, its reading and the phone's complete and check each other.
 */
export async function fillFromCard(services: Services, sides: SealedSide[]): Promise<Draft> {
  const [front, back] = sides;
  const today = services.clock.today();
  const images = sides.map(({ image }) => image);
  const hasBarcode = sides.some(({ barcodes }) => barcodes.some(isAamva));

  const onPhone = extractFields({ front, back }, today);
  const phoneDraft = {
    values: valuesFromCard(onPhone, images),
    notice: noticeAbout(onPhone, hasBarcode),
  };

  const cloudUrl = await allowedCloudUrl(services);
  if (cloudUrl === null) return phoneDraft;
  const inCloud = await readInCloud(services, cloudUrl, images).catch(() => null);
  if (!inCloud) return { ...phoneDraft, notice: strings.smartFill.fellBack };
  if (isEmpty(inCloud)) return phoneDraft;

  // A barcode is exact, and the live camera can read one that the photo is too blurred to show.
  const result = hasBarcode
    ? fillGaps([onPhone, inCloud], today)
    : combineResults([inCloud, onPhone], today);
  return { values: valuesFromCard(result, images) };
}
