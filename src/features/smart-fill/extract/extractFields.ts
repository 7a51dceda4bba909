import type { IsoDate } from '@/lib/dates';

import { mergeExtra, mergeFields } from './mergeReadings';
import { summarise } from './results';
import { readAamva } from './sources/aamva';
import { readHeading } from './sources/heading';
import { readMachineZone } from './sources/machineZone';
import { readNumberedFields } from './sources/numberedFields';
import { readPrintedLabels } from './sources/printedLabels';
import { guessUnlabelled } from './sources/unlabelled';
import { tidyLines } from './text/layout';
import { dateContextOf } from './text/readDate';
import type { Card, Reading, SmartFillResult } from './types';

/** Many permits have the MRZ code of an ID card. Only their title tells them apart. */
function permitByTitle({ fields: { type } }: Reading): Reading {
  return { fields: type?.value === 'residence_permit' && !type.mark ? { type } : {} };
}

/** A card's fields, from the text and barcodes of its sides. docs/smart-fill.md has the rules. */
export function extractFields({ front, back }: Card, today: IsoDate): SmartFillResult {
  const sides = back ? [front, back] : [front];
  const print = sides.map(({ lines }) => tidyLines(lines));

  const [zone] = sides.flatMap((side) => readMachineZone(side, today) ?? []);
  const barcodes = sides.flatMap((side) => side.barcodes.map(readAamva));
  const heading = readHeading(print);
  const encoded = zone ? [permitByTitle(heading), zone, ...barcodes] : barcodes;
  const dates = dateContextOf(print.flat(), mergeFields([...encoded, heading]), today);

  const numbered = print.map((lines) => readNumberedFields(lines, dates));
  // The other side of such a licence has a key to the numbers, whose labels have no values.
  const licenceFront = print.find((_, side) => numbered[side]);
  const labels = readPrintedLabels(licenceFront ? [licenceFront] : print, dates);

  const inOrderOfTrust = [
    ...encoded,
    heading,
    ...numbered.flatMap((reading) => reading ?? []),
    labels,
  ];
  const guesses = guessUnlabelled(print[0], mergeFields(inOrderOfTrust), dates);
  const summary = summarise(mergeFields([...inOrderOfTrust, guesses]), today);
  if (zone?.isSchengen) summary.fields.isSchengen = true;
  return { ...summary, extra: mergeExtra(inOrderOfTrust), mrzRaw: zone?.mrzRaw ?? null };
}
