import type { DocumentField } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import { readLicenceBarcode } from './barcode/readLicenceBarcode';
import { mergeReadings } from './merge';
import { findMismatch } from './mismatch';
import { readHeading } from './print/heading';
import { readPrint } from './print/readPrint';
import { tidyLines } from './print/tidyLines';
import { found, isSureOf, toReading, withDoubts } from './reading';
import type { Page, Reading } from './types';

const DATE_FIELDS: DocumentField[] = ['birthDate', 'issueDate', 'expiryDate'];

function readEncoded({ zone, barcodes }: Page): Reading {
  const zones = zone ? [{ ...toReading({}), ...zone }] : [];
  return mergeReadings([...zones, ...barcodes.flatMap((text) => readLicenceBarcode(text) ?? [])]);
}

/** Many permits have the MRZ code of an ID card. Only their title tells them apart. */
function permitByTitle(heading: Reading): Reading {
  const isPermit = heading.fields.type === 'residence_permit' && isSureOf(heading, 'type');
  return toReading(isPermit ? { type: found('residence_permit') } : {});
}

/** Dates that cannot all be right: birth, issue and expiry come in that order. */
function datesOutOfOrder({ fields }: Reading, today: IsoDate): DocumentField[] {
  const present = DATE_FIELDS.flatMap((field) =>
    fields[field] ? { field, date: String(fields[field]) } : [],
  );
  return present
    .filter(
      ({ field, date }, index) =>
        (field !== 'expiryDate' && date > today) ||
        present.slice(0, index).some((earlier) => earlier.date >= date) ||
        present.slice(index + 1).some((later) => later.date <= date),
    )
    .map(({ field }) => field);
}

/** Of the pages' expiry dates, the next to come does not let the document lapse. */
function withNextExpiry(reading: Reading, pages: Reading[], today: IsoDate): Reading {
  const dates = pages.flatMap(({ fields }) => fields.expiryDate ?? []).sort();
  const expiryDate = dates.find((date) => date > today) ?? reading.fields.expiryDate;
  return { ...reading, fields: { ...reading.fields, expiryDate } };
}

/** A document's fields, from its sides or pages in order. docs/smart-fill.md has the rules. */
export function extractFields(pages: Page[], today: IsoDate): Reading {
  const lines = pages.map((page) => tidyLines(page.lines));
  const encoded = pages.map(readEncoded);
  const heading = readHeading(lines);
  const known = mergeReadings([permitByTitle(heading), ...encoded, heading]);
  const printed = readPrint(lines, known, today);

  const mismatchedFields = findMismatch(
    lines.map((page, index) => ({
      reading: mergeReadings([encoded[index], printed[index]]),
      text: page.map(({ text }) => text).join(' '),
    })),
  );
  const reading = mergeReadings([{ ...known, mismatchedFields }, ...printed]);
  // A letter may give the passport's dates on another page, under the same labels.
  const disputed = DATE_FIELDS.filter((field) => !isSureOf(known, field)).filter((field) =>
    printed.some(({ fields }) => fields[field] && fields[field] !== reading.fields[field]),
  );
  const isExpiryOpen = disputed.includes('expiryDate') && !known.fields.expiryDate;
  const settled = isExpiryOpen ? withNextExpiry(reading, printed, today) : reading;
  return withDoubts(settled, [...disputed, ...datesOutOfOrder(settled, today)]);
}
