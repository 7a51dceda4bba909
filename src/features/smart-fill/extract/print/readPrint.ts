import type { IsoDate } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import { mergeReadings } from '../merge';
import { guessed, toReading } from '../reading';
import type { Reading } from '../types';
import { dateStyleOf } from './dates';
import { findFieldNumbers, hasNumberedFields, NORTH_AMERICA } from './fieldNumbers';
import { readForm } from './form';
import { guessUnlabelled } from './guesses';
import { readLabelled } from './labelled';
import { doubtLookalikes, hasTwoScripts, withoutOtherScript } from './otherScripts';

/** What the print of each page says, given what is known from the heading, zone and barcode. */
export function readPrint(pages: TextLine[][], known: Reading, today: IsoDate): Reading[] {
  const { type = 'driver_licence', issuingCountry = '' } = known.fields;
  // A state or province lays out its ID cards like its licences.
  const isLikeLicence =
    type === 'driver_licence' || (type === 'id_card' && NORTH_AMERICA.includes(issuingCountry));
  const numbered = isLikeLicence ? pages.find(hasNumberedFields) : undefined;
  // A licence's other side has a key to the numbers, and a table of dates for each class.
  const licenceFront = numbered ?? (known.fields.type === 'driver_licence' ? pages[0] : undefined);

  const forms = pages
    .map((lines) => (licenceFront && lines !== licenceFront ? [] : lines))
    .map((lines) => (hasTwoScripts(known) ? lines.map(withoutOtherScript) : lines))
    .map((lines) =>
      readForm(lines, (text) => (numbered ? findFieldNumbers(text, issuingCountry) : [])),
    );
  const style = dateStyleOf(forms, known, today);
  const byNumbers = toReading({ type: guessed(numbered && 'driver_licence') });

  return forms.map((form, index) => {
    const labelled = mergeReadings([readLabelled(form, known, style), byNumbers]);
    const guesses =
      index === 0 ? [guessUnlabelled(form, mergeReadings([known, labelled]), style)] : [];
    const reading = mergeReadings([labelled, ...guesses]);
    return hasTwoScripts(known) ? doubtLookalikes(reading) : reading;
  });
}
