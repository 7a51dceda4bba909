import { marksFor } from '@/features/capture/headless';
import type { DocumentInput, Draft } from '@/features/documents';
import type { Services } from '@/lib/services';

import { combineResults, extractFields, fillGaps, isAamva, type SmartFillResult } from '../extract';
import { strings } from '../strings';
import { allowedCloudUrl, readInCloud } from './cloudFill';
import type { SealedSide } from './readSide';

const BARCODE_COUNTRIES = ['USA', 'CAN'];

/** What Review starts from after smart fill. A card that names no type is likeliest an ID card. */
function valuesFromCard(result: SmartFillResult, images: string[]): Partial<DocumentInput> {
  const { fields, extra, mrzRaw } = result;
  const reviewMarks = marksFor(result);
  if (!fields.type) reviewMarks.type = 'unsure';
  return { type: 'id_card', ...fields, extra, mrzRaw, images, reviewMarks, source: 'smartfill' };
}

function isEmpty({ fields }: SmartFillResult): boolean {
  return Object.keys(fields).length === 0;
}

function noticeAbout(result: SmartFillResult, hasBarcode: boolean): string | undefined {
  if (isEmpty(result)) return strings.nothingRead;

  const { type, issuingCountry = '' } = result.fields;
  const carriesBarcode = type === 'driver_licence' && BARCODE_COUNTRIES.includes(issuingCountry);
  return carriesBarcode && !hasBarcode ? strings.barcodeMissed : undefined;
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
  if (!inCloud) return { ...phoneDraft, notice: strings.fellBack };
  if (isEmpty(inCloud)) return phoneDraft;

  // A barcode is exact, and the live camera can read one that the photo is too blurred to show.
  const result = hasBarcode
    ? fillGaps([onPhone, inCloud], today)
    : combineResults([inCloud, onPhone], today);
  return { values: valuesFromCard(result, images) };
}
