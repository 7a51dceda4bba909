import { findCountryCode } from '@/lib/countries';

import { type Finding, found, toReading } from '../reading';
import { type Names, readFullName } from '../text/names';
import type { Reading } from '../types';

/** Values by their three-letter id in the AAMVA DL/ID Card Design Standard. */
type Elements = Record<string, string | undefined>;

// The issuer, the versions and count, then each subfile's type, offset and length.
// Issuers get the offsets wrong, or write letters there, so elements are found by their separators.
const HEADER = /(?:ANSI|AAMVA) ?(\d{6})\d{2,6}((?:[A-Z]{2}(?:\d{8}|[a-z]{4}))+)/;
const SEPARATORS = /[\n\r\x1c\x1e]/;
const ELEMENT = /^(?:DL|ID|EN)?(D[A-D][A-Z])(.*)$/;
const SUFFIX = /[ ,](JR|SR|II|III|IV)$/;
const NO_VALUE = /^(none|unavl|unavail|)$/i;

export const SEXES: Elements = { 1: 'M', 2: 'F', 9: 'X', M: 'M', F: 'F', X: 'X' };
const PROVINCES = 'AB BC MB NB NF NL NS NT NU ON PE QC SK YT'.split(' ');

function readElements(body: string): Elements {
  const elements: Elements = {};
  for (const line of body.split(SEPARATORS)) {
    const [, id, value] = line.trim().match(ELEMENT) ?? [];
    if (id && !NO_VALUE.test(value.trim())) elements[id] ??= value.trim();
  }
  return elements;
}

/** Canada and version 1 put the year first, the US since then the month. No month is 19 or 20. */
function readDate(text: string = ''): Finding | undefined {
  const digits = text.replace(/\D/g, '');
  const yearFirst = /^(19|20)/.test(digits) ? digits : digits.slice(4) + digits.slice(0, 4);
  return found(
    yearFirst
      .match(/^(\d{4})(\d\d)(\d\d)$/)
      ?.slice(1)
      .join('-'),
  );
}

/** Version 1 has DAA or DAB, versions 2 and 3 DCS and DCT, and later ones DCS, DAC and DAD. */
function readNames({ DAA, DAB, DAC, DAD, DCS, DCT, DDE, DDF, DDG }: Elements): Names {
  const surname = DCS ?? DAB;
  // Surname, first name, middle name, and then a suffix such as JR.
  if (!surname)
    return readFullName(DAA?.split(/[,$@]/).slice(0, 3).join().replace(SUFFIX, '') ?? '');

  const [first, middle] = [DCT ?? DAC, DAD].map(
    (names): string[] => names?.match(/[^\s,$]+/g) ?? [],
  );
  const givenNames = [...first, ...middle.filter((name) => !first.includes(name))].join(' ');
  // T says that the name was cut short to fit.
  return {
    surname: found(surname.replace(/,$/, ''), DDE === 'T'),
    givenNames: found(givenNames, DDF === 'T' || DDG === 'T'),
  };
}

/** Older layouts name no country, so the holder's state or province stands in. */
export function countryOfRegion(region: string = ''): Finding | undefined {
  return found(PROVINCES.includes(region) ? 'CAN' : 'USA', region === '');
}

function readAddress({ DAG, DAH, DAI, DAJ, DAK }: Elements): string | undefined {
  if (!DAG) return undefined;
  // A five-digit ZIP code is padded to nine with zeros.
  const postalCode = DAK?.replace(/^(\d{5})-?0{4}$/, '$1').replace(/^(\d{5})(\d{4})$/, '$1-$2');
  return [DAG, DAH, DAI, [DAJ, postalCode].join(' ').trim()].filter(Boolean).join(', ');
}

/** The layout of nearly all licences: a header, then one element a line. */
export function readAamva(barcode: string): Reading | null {
  const header = HEADER.exec(barcode);
  if (!header) return null;

  const elements = readElements(barcode.slice(header.index + header[0].length));
  const subfiles = header[2];
  return toReading(
    {
      type: found(/ID/.test(subfiles) && !/DL/.test(subfiles) ? 'id_card' : 'driver_licence'),
      number: found(elements.DAQ?.replace(/ /g, '')),
      ...readNames(elements),
      issuingCountry:
        found(findCountryCode(elements.DCG ?? '')) ?? countryOfRegion(elements.DAJ ?? elements.DAO),
      birthDate: readDate(elements.DBB),
      sex: found(SEXES[elements.DBC?.[0] ?? '']),
      issueDate: readDate(elements.DBD),
      expiryDate: readDate(elements.DBA),
    },
    {
      Address: readAddress(elements),
      Class: elements.DCA ?? elements.DAR,
      Restrictions: elements.DCB ?? elements.DAS,
      Endorsements: elements.DCD ?? elements.DAT,
    },
  );
}
