import type { IsoDate } from '@/lib/dates';
import type { Tone } from '@/shared/theme';

const GROUND = 'M26 54h48';
const WAVES = 'M27.5 53.4q2.5 1.8 5 0t5 0t5 0t5 0t5 0t5 0t5 0t5 0t5 0';

function disc(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

function bird(x: number, y: number): string {
  return `M${x} ${y}q1.5-1.3 2.8.5q1.3-1.8 2.8-.5`;
}

function fir(x: number, top: number): string {
  return `M${x} ${top}l3.6 6h-1.8l3.4 6h-10.4l3.4-6h-1.8zM${x} ${top + 12}V54`;
}

/** SVG paths in the upper half of a seal's grid of 100. */
// prettier-ignore
const DRAWINGS = {
  peaks: [GROUND, 'M28 54l15-25 15 25M52.6 45l6.4-9 13 18M38.2 37l2.8 2.6 2.2-3 2.3 3 2.3-2.6', disc(56, 28.5, 2.4)],
  train: ['M39 44V32q0-6 6-6h10q6 0 6 6v12q0 4-4 4H43q-4 0-4-4zM42 32h16v7H42zM50 32v7M47 29h6', 'M44 48l-5 6M56 48l5 6M41.3 51.3h17.4M30 54h40M29 38h6M27 43h8M65 38h6M65 43h8', disc(44, 43.5, 1.3), disc(56, 43.5, 1.3)],
  balloon: ['M47 45.5C44 41.5 40.5 38.5 40.5 33.5a9.5 9.5 0 0 1 19 0c0 5-3.5 8-6.5 12z', 'M50 24c-6 5-4.5 15-1.2 21.5M50 24c6 5 4.5 15 1.2 21.5M47.5 45.5l.5 4.5M52.5 45.5l-.5 4.5M47.3 50h5.4l-.7 4h-4z', 'M27 49h13a2.6 2.6 0 0 0-3.3-3a3.5 3.5 0 0 0-6.7.3a2.5 2.5 0 0 0-3 2.7M61 46h11M64 49.5h6'],
  gables: [GROUND, 'M31 54V40l6-6.5 6 6.5M43 54V33h2.3v-3.5h2.4V26h4.6v3.5h2.4V33H57v21M57 41c3 0 2-7 6-7s3 7 6 7v13', 'M35 42v2.5M39 42v2.5M35 48v2.5M39 48v2.5M47.5 35v2.5M52.5 35v2.5M47.5 41v2.5M52.5 41v2.5M48 54v-4.5a2 2 0 0 1 4 0V54M61 43v2.5M65 43v2.5M61 48.5V51M65 48.5V51'],
  bridge: [WAVES, 'M26 46h48M39 51V30M61 51V30M27 45q8-4 12-13q11 19 22 0q4 9 12 13M44.5 39.3V46M50 41.5V46M55.5 39.3V46M34 40v6M66 40v6', bird(47, 29)],
  sailboat: [WAVES, 'M36 46.5h28l-4.5 5M36 46.5l3.5 4.7M49 46.5V24c7 5 11 12 11.5 19.5H49M46.5 29l-9 14.5h9z', bird(61, 34), bird(65, 40), disc(35.5, 35, 2.2)],
  palm: [GROUND, 'M41 54q4-10 3-21M44.5 54q2.5-10-.5-21', 'M44 33q-6-4-11 3q6-3 11-3q-2-7-7.5-5q4.5 1 7.5 5q2-8 8-7.5q-5 2.5-8 7.5q8-4 12 2.5q-6-3-12-2.5q6 2 7 8.5M44 33q-6 2-7.5 8.5', 'M54 54a7 7 0 0 1 14 0M61 44v-3M67.5 46.5l2-2M54.5 46.5l-1.5-1.5M70.5 51l2.5-.8'],
  lighthouse: [WAVES, 'M44.5 50l2.3-16h6.4l2.3 16M45 34h10M47.5 34v-5h5v5M46 29l4-4.5 4 4.5zM46 40.5l7.7-2.5M45.2 46.5l9.3-3M39 51.5q2-1.5 5-1.5h12q3 0 5 1.5', 'M43 31l-7-1.5M42.5 33.5L32 37M57 31l7-1.5M57.5 33.5L68 37'],
  temple: ['M28 54h44M32 51h36M33 35.5L50 26l17 9.5zM34.5 38.5h31', 'M36.5 38.5V51M39.5 38.5V51M44.5 38.5V51M47.5 38.5V51M52.5 38.5V51M55.5 38.5V51M60.5 38.5V51M63.5 38.5V51', disc(50, 31.8, 1.3)],
  dome: [GROUND, 'M41 41c0-7 4-10.5 9-12c5 1.5 9 5 9 12M50 29c-3 3-4 7-4 12M50 29c3 3 4 7 4 12M50 29v-4.5M39.5 41h21M41 41v13M59 41v13M47.5 54v-5a2.5 2.5 0 0 1 5 0v5', 'M30 54v-6l11-3M34 50.5v.5M37.5 50.5v.5M63 54V39l3-4.5 3 4.5v15M66 41v2.5M66 47v2.5'],
  skyline: [GROUND, 'M30 54V43h7M37 54V34l8-2.5V54M56 54V37h8v17M64 45h6v9M41 37v1M41 42v1M41 47v1M60 41v1M60 46v1M33.5 47v1', 'M49 54l1.5-19L52 54M50.5 29.6V23.5', disc(50.5, 32.3, 2.6), bird(58, 31)],
  cabin: [GROUND, 'M38 44l12-12 12 12M40.5 41.5V54M59.5 41.5V54M47.5 54v-7.5h5V54M55 37v-4.5h3V40', disc(50, 40.5, 1.6), fir(32, 39), fir(68, 39), 'M38 31v.1M44 27v.1M51 25v.1M57 27.5v.1M63 31.5v.1M41.5 34v.1'],
  ironTower: [GROUND, 'M39.5 54q8.5-11 9.7-27h1.6q1.2 16 9.7 27M50 27v-4M44.5 54a5.5 5.5 0 0 1 11 0M43 45.5h14M46 38h8M47.3 38l7 7.5M52.7 38l-7 7.5', bird(60, 36), bird(33, 41)],
  clockTower: [GROUND, 'M41 54V40h-1v-9h10v9h-1v14M40 31l5-7 5 7M41 40h8M45 34v1.6h1.4M43.7 43v8M46.3 43v8', 'M49 45h21v9M54 45v-3M60 45v-3M66 45v-3M53 48v3M57.3 48v3M61.7 48v3M66 48v3', disc(45, 35.5, 3), bird(56, 34)],
  arena: [GROUND, 'M31 54V35q12-4 24-3l4 7q6 .5 10 2v13M31 41q14-3 28-2M31 47q19-3 38 0', 'M35 54v-3a2 2 0 0 1 4 0v3M43.5 54v-4a2 2 0 0 1 4 0v4M52.5 54v-4a2 2 0 0 1 4 0v4M61 54v-3a2 2 0 0 1 4 0v3M37 42v1.6M43.5 41.2v1.6M50 41v1.6M56.5 41.2v1.6M63 42v1.6M37 36v1.3M43.5 35v1.3M50 34.7v1.3'],
  windmill: [GROUND, 'M44 54l2.3-13M56 54l-2.3-13M48.3 54v-3a1.7 1.7 0 0 1 3.4 0v3', 'M42 27l16 16M58 27L42 43M42 27l-2.3 2.3 6 6L48 33M58 27l-2.3-2.3-6 6L52 33M58 43l2.3-2.3-6-6L52 37M42 43l2.3 2.3 6-6L48 37', 'M33 54v-4m-1.5-3v1.5a1.5 1.5 0 0 0 3 0V47M67 54v-4m-1.5-3v1.5a1.5 1.5 0 0 0 3 0V47'],
  gate: [WAVES, 'M35 30q15 3.5 30 0l-1.3 3.6q-13.7 2.4-27.4 0zM37 40h26M42 34.5L41 51M45 34.8L44.3 51M58 34.5L59 51M55 34.8l.7 16.2M50 35v5'],
  pagoda: [GROUND, 'M50 23.5v3q-2 4.5-7.5 5h15q-5.5-.5-7.5-5M46 31.5v3q-2 3.8-7.5 4.5h23q-5.5-.7-7.5-4.5v-3M44 39v3q-3 4-9.5 5h31q-6.5-1-9.5-5v-3M42 47v7M58 47v7M48 54v-2.5a2 2 0 0 1 4 0V54'],
  palace: [GROUND, 'M44.5 41c-5-6 2-9 5.5-13c3.5 4 10.5 7 5.5 13M50 28v-3.5M39 54V41h22v13M46.5 54v-6q1-2.5 3.5-3.7q2.5 1.2 3.5 3.7v6M42.7 46v4M57.3 46v4', 'M31 54l.6-14 1.4-2.5 1.4 2.5.6 14M65 54l.6-14 1.4-2.5 1.4 2.5.6 14M30.5 44h5M64.5 44h5'],
  pyramids: [GROUND, 'M29 54l16-23 16 23M45 31l5 23M55.5 46l6-7 10 15M61.5 39l3 15', disc(56.5, 30, 2.6)],
};

type Scene = keyof typeof DRAWINGS;

const COUNTRIES_BY_SCENE: Partial<Record<Scene, string>> = {
  peaks: 'AUT CHE LIE AND SVN SVK NPL NZL CHL PER ARG GEO',
  gables: 'DEU BEL DNK POL CZE LUX EST LVA LTU',
  bridge: 'HUN BIH',
  sailboat: 'AUS HRV MLT MCO MNE ESP',
  palm: 'BRA IDN PHL MDV LKA CUB DOM JAM CRI MUS SYC FJI KEN TZA',
  lighthouse: 'PRT IRL ISL ZAF',
  temple: 'GRC CYP',
  dome: 'TUR VAT BGR SRB UKR ISR',
  skyline: 'USA SGP ARE HKG MYS QAT',
  cabin: 'CAN NOR SWE FIN',
  ironTower: 'FRA',
  clockTower: 'GBR',
  arena: 'ITA',
  windmill: 'NLD',
  gate: 'JPN',
  pagoda: 'CHN THA KOR VNM TWN KHM LAO MMR',
  palace: 'IND PAK BGD MAR OMN SAU UZB IRN',
  pyramids: 'EGY MEX SDN GTM',
};

const SCENES = Object.keys(DRAWINGS) as Scene[];

/** Purple is kept for plans, and red for days over the limit. */
const INKS: Tone[] = ['verified', 'expiring', 'valid', 'textSecondary'];

function monthOf(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** A country's own drawing, or else one of travel itself. */
export function drawingFor(country: string, date: IsoDate): string {
  const ownScene = SCENES.find((scene) => COUNTRIES_BY_SCENE[scene]?.split(' ').includes(country));
  return DRAWINGS[ownScene ?? (monthOf(date) % 2 === 0 ? 'train' : 'balloon')].join('');
}

/** By the month, so that a page is varied and a stamp never changes. */
export function inkFor(date: IsoDate): Tone {
  return INKS[monthOf(date) % INKS.length];
}

export const FINGERPRINT: string = [
  'M41 28.5a14 14 0 0 1 18 0',
  'M37.5 44q1-3 1-5a11.5 10.5 0 0 1 23 0q0 3-.3 5.5',
  'M39.5 48.5q2.7-4 2.7-9.5a7.8 7 0 0 1 15.6 0q0 7-1.8 12.5',
  'M43 51.5q3-5.5 3-12.5a4 3.5 0 0 1 8 0q0 8-2.5 14.5',
  'M50 39.5q0 7.5-2.8 13.5M60.6 48l-.4 1.5',
].join('');
