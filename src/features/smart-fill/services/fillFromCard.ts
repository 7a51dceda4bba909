import type { Draft } from '@/features/documents';
import type { Services } from '@/lib/services';

import {
  crossCheck,
  extractFields,
  isLicenceBarcode,
  mergeReadings,
  NORTH_AMERICA,
  type Reading,
} from '../extract';
import { strings } from '../strings';
import { allowedCloudUrl, readInCloud } from './cloudFill';
import { isEmpty, valuesFrom } from './draftValues';
import type { SealedSide } from './readSide';

interface Circumstances {
  hasBarcode: boolean;
  hasCloudFailed: boolean;
}

/** The one thing that matters most. */
function noticeAbout(
  reading: Reading,
  { hasBarcode, hasCloudFailed }: Circumstances,
): string | undefined {
  if (isEmpty(reading)) return strings.nothingRead;
  if (reading.mismatchedFields.length > 0) return strings.sidesDiffer(reading.mismatchedFields);
  if (hasCloudFailed) return strings.fellBack;

  const { type, issuingCountry = '' } = reading.fields;
  const carriesBarcode = type === 'driver_licence' && NORTH_AMERICA.includes(issuingCountry);
  return carriesBarcode && !hasBarcode ? strings.barcodeMissed : undefined;
}

/**
 * Review's draft from a card's front and, if there is one, its back. Where the private cloud is
 * allowed, its reading and the phone's complete and check each other.
 */
export async function fillFromCard(services: Services, sides: SealedSide[]): Promise<Draft> {
  const images = sides.map(({ image }) => image);
  const hasBarcode = sides.some(({ barcodes }) => barcodes.some(isLicenceBarcode));
  const onPhone = extractFields(sides, services.clock.today());

  const cloudUrl = await allowedCloudUrl(services);
  const inCloud = cloudUrl ? await readInCloud(services, cloudUrl, images).catch(() => null) : null;

  // A barcode is exact, and the live camera can read one that the photo is too blurred to show.
  const combine = hasBarcode ? mergeReadings : crossCheck;
  const reading = inCloud ? combine([onPhone, inCloud]) : onPhone;
  return {
    values: { ...valuesFrom(reading, 'id_card'), images },
    notice: noticeAbout(reading, {
      // The server does not say whether it found one.
      hasBarcode: hasBarcode || inCloud !== null,
      hasCloudFailed: cloudUrl !== null && inCloud === null,
    }),
  };
}
