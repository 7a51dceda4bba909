/** The five formats of ICAO Doc 9303, and the French identity card issued until 2021. */
export type MrzFormat = 'TD1' | 'TD2' | 'TD3' | 'MRV-A' | 'MRV-B' | 'French card';

/** The number, the dates and the personal number each end in a check digit. */
export type Part =
  | 'code'
  | 'issuer'
  | 'name'
  | 'givenNames'
  | 'number'
  | 'nationality'
  | 'birth'
  | 'sex'
  | 'expiry'
  | 'optional'
  | 'personalNumber'
  | 'composite';

export interface Layout {
  columns: number;
  rows: number;
  /** The part that each character belongs to, with the lines joined. */
  parts: Part[];
}

/** Each line lists its parts in order, with their lengths. */
function layout(...lines: Partial<Record<Part, number>>[]): Layout {
  const parts = lines
    .flatMap((line) => Object.entries(line))
    .flatMap(([part, length]) => new Array<Part>(length).fill(part as Part));
  return { columns: parts.length / lines.length, rows: lines.length, parts };
}

const HEADING = { code: 2, issuer: 3 };
const DATA = { number: 10, nationality: 3, birth: 7, sex: 1, expiry: 7 };

export const LAYOUTS: Record<MrzFormat, Layout> = {
  TD1: layout(
    { ...HEADING, number: 10, optional: 15 },
    { birth: 7, sex: 1, expiry: 7, nationality: 3, optional: 11, composite: 1 },
    { name: 30 },
  ),
  TD2: layout({ ...HEADING, name: 31 }, { ...DATA, optional: 7, composite: 1 }),
  TD3: layout({ ...HEADING, name: 39 }, { ...DATA, personalNumber: 15, composite: 1 }),
  'MRV-A': layout({ ...HEADING, name: 39 }, { ...DATA, optional: 16 }),
  'MRV-B': layout({ ...HEADING, name: 31 }, { ...DATA, optional: 8 }),
  'French card': layout(
    { ...HEADING, name: 25, optional: 6 },
    { number: 13, givenNames: 14, birth: 7, sex: 1, composite: 1 },
  ),
};

/** Where these parts stand in the joined lines, in order. */
export function positionsOf(format: MrzFormat, ...parts: Part[]): number[] {
  const positions: number[] = [];
  LAYOUTS[format].parts.forEach((part, position) => {
    if (parts.includes(part)) positions.push(position);
  });
  return positions;
}

export function textAt(zone: string, positions: number[]): string {
  return positions.map((position) => zone[position]).join('');
}

/** A filler in place of the check digit says that the number runs on into the optional data. */
export function numberPositions(format: MrzFormat, zone: string): number[] {
  const own = positionsOf(format, 'number');
  if (!/^[^<]+<$/.test(textAt(zone, own))) return own;
  const optional = positionsOf(format, 'optional', 'personalNumber');
  const [runOn] = textAt(zone, optional).split('<');
  return [...own, ...optional.slice(0, runOn.length)];
}

/** Null unless the lines have a zone's size. */
export function formatOf(lines: string[]): MrzFormat | null {
  const size = lines.map((line) => line.length).join();
  const isVisa = lines[0]?.startsWith('V');
  if (size === '30,30,30') return 'TD1';
  if (size === '44,44') return isVisa ? 'MRV-A' : 'TD3';
  if (size !== '36,36') return null;
  if (lines[0].startsWith('IDFRA') && /^.{10}\d{3}/.test(lines[1])) return 'French card';
  return isVisa ? 'MRV-B' : 'TD2';
}
