import type { Draft } from '@/features/documents';
import type { Services } from '@/lib/services';
import { toIsoDate } from '@/shared/dates';

import { extractFields, type SmartFillResult } from '../smartfill';
import { strings } from '../strings';
import { valuesFromCard } from '../utils/drafts';
import { allowedCloudUrl, readInCloud } from './cloudFill';
import type { SealedSide } from './readSide';

const BARCODE_COUNTRIES = ['USA', 'CAN'];

function noticeAbout({ fields }: SmartFillResult, hasBarcode: boolean): string | undefined {
  if (Object.keys(fields).length === 0) return strings.smartFill.nothingRead;

  const carriesBarcode =
    fields.type === 'driver_licence' && BARCODE_COUNTRIES.includes(fields.issuingCountry ?? '');
  return carriesBarcode && !hasBarcode ? strings.smartFill.barcodeMissed : undefined;
}

/**
 * Review's draft from a card's front and, if there is one, its back: the phone's reading, or the
 * private cloud's where that is allowed.
 */
export async function fillFromCard(services: Services, sides: SealedSide[]): Promise<Draft> {
  const [front, back] = sides;
  const images = sides.map(({ image }) => image);
  const hasBarcode = sides.some(({ barcodes }) => barcodes.length > 0);

  const onPhone = extractFields({ front, back }, toIsoDate(services.clock.now()));
  const phoneDraft = {
    values: valuesFromCard(onPhone, images),
    notice: noticeAbout(onPhone, hasBarcode),
  };

  const cloudUrl = await allowedCloudUrl(services);
  if (cloudUrl === null) return phoneDraft;
  const inCloud = await readInCloud(services, cloudUrl, images).catch(() => null);
  if (!inCloud) return { ...phoneDraft, notice: strings.smartFill.fellBack };

  // A barcode is exact, and the live camera can read one that the photo is too blurred to show.
  const lead = inCloud.confidence - onPhone.confidence;
  const isCloudBetter = lead > 0 || (lead === 0 && inCloud.confidence > 0 && !hasBarcode);
  return isCloudBetter ? { values: valuesFromCard(inCloud, images) } : phoneDraft;
}
