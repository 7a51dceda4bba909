import type { IsoDate } from '../dates';

/** The states that run the Entry/Exit System. Ireland and Cyprus do not. */
// prettier-ignore
export const SCHENGEN_STATES: ReadonlySet<string> = new Set([
  'AUT', 'BEL', 'BGR', 'HRV', 'CZE', 'DNK', 'EST', 'FIN', 'FRA', 'DEU', 'GRC', 'HUN', 'ISL', 'ITA', 'LVA',
  'LIE', 'LTU', 'LUX', 'MLT', 'NLD', 'NOR', 'POL', 'PRT', 'ROU', 'SVK', 'SVN', 'ESP', 'SWE', 'CHE',
]);

const MICROSTATES = ['AND', 'MCO', 'SMR', 'VAT'];

/**
 * Where days count towards 90 in 180. The microstates are reached through Schengen, and EUE, the
 * issuer of an ETIAS, stands for somewhere in it.
 */
export const SCHENGEN_AREA: ReadonlySet<string> = new Set([
  ...SCHENGEN_STATES,
  ...MICROSTATES,
  'EUE',
]);

/** The states that joined since the 90/180 rule began. Earlier days there do not count. */
export const SCHENGEN_JOINING_DATES: Partial<Record<string, IsoDate>> = {
  HRV: '2023-01-01',
  BGR: '2024-03-31',
  ROU: '2024-03-31',
};

/** Nationals of these states are not registered, nor held to the rules for visitors. */
export const EES_EXEMPT_STATES: ReadonlySet<string> = new Set([...SCHENGEN_AREA, 'IRL', 'CYP']);

/** From this day some crossings were recorded (Regulation 2025/1534). */
export const EES_START_DATE: IsoDate = '2025-10-12';

/** From this day every crossing is recorded, and passports are no longer stamped. */
export const EES_FULL_DATE: IsoDate = '2026-04-10';
