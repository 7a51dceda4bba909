import { z } from 'zod';

import { stayRuleSchema } from '../schema';
import type { Place, StayRule } from '../types';
import { SCHENGEN } from '../utils/places';
import { SCHENGEN_LIMIT } from '../utils/stayUsage';

/** The form keeps what was typed for each kind of limit. Only the chosen kind is saved. */
export const ruleFormSchema = z
  .object({
    kind: z.enum(['daysPerVisit', 'monthsPerVisit', 'maxDays']),
    daysPerVisit: z.string(),
    monthsPerVisit: z.string(),
    maxDays: z.string(),
    windowDays: z.string(),
    validFrom: z.string().nullable(),
    validTo: z.string().nullable(),
  })
  .transform(({ kind, validFrom, validTo, ...typed }) => ({
    daysPerVisit: kind === 'daysPerVisit' ? Number(typed.daysPerVisit) : null,
    monthsPerVisit: kind === 'monthsPerVisit' ? Number(typed.monthsPerVisit) : null,
    maxDays: kind === 'maxDays' ? Number(typed.maxDays) : null,
    windowDays: kind === 'maxDays' ? Number(typed.windowDays) : null,
    validFrom,
    validTo,
  }))
  .pipe(stayRuleSchema);

type RuleFormValues = z.input<typeof ruleFormSchema>;

export function ruleFormValues(
  stored: StayRule | undefined,
  place: Place | undefined,
): RuleFormValues {
  const storedKind = (['maxDays', 'monthsPerVisit', 'daysPerVisit'] as const).find(
    (kind) => stored?.[kind],
  );
  const known = place === SCHENGEN ? SCHENGEN_LIMIT : undefined;
  return {
    kind: storedKind ?? (known ? 'maxDays' : 'daysPerVisit'),
    daysPerVisit: String(stored?.daysPerVisit ?? ''),
    monthsPerVisit: String(stored?.monthsPerVisit ?? ''),
    maxDays: String(stored?.maxDays ?? known?.maxDays ?? ''),
    windowDays: String(stored?.windowDays ?? known?.windowDays ?? ''),
    validFrom: stored?.validFrom ?? null,
    validTo: stored?.validTo ?? null,
  };
}
