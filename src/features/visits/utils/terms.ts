import type { Journey, Permission, RollingLimit, StayRule, Traveller, Visit } from '../types';
import { placeOf, SCHENGEN } from './places';
import { admitsTo, hasDates, isValidOn, visaFreeRuleOn } from './rights';
import { isMadeOn } from './stays';
import { SCHENGEN_LIMIT } from './stayUsage';

/** What a visit is held to. Rules and their counts are part of Pro. */
export interface Terms {
  permission: Permission | undefined;
  rule: StayRule | undefined;
  rollingLimit: RollingLimit | null;
}

/** A visit that is not stored, to see what it would be held to. */
export function draftVisit(
  { country, entryDate, exitDate }: Journey,
  documentId: string = '',
): Visit {
  return { id: '', documentId, country, entryDate, exitDate, allowedUntil: null, note: '' };
}

function permissionUsed(traveller: Traveller, visit: Visit): Permission | undefined {
  const { country, entryDate } = visit;
  const logged = traveller.permissions.find((held) => isMadeOn(held, visit));
  if (logged || visaFreeRuleOn(traveller, placeOf(country), entryDate)) return logged;

  // A visit that was logged before its visa was added must not escape the visa's limits.
  return traveller.permissions.find(
    (held) =>
      !held.ending && hasDates(held) && admitsTo(held, country) && isValidOn(held, entryDate),
  );
}

/** A visa is how people get a longer stay. Not so in Schengen, or with an ESTA or an ETA. */
function takesVisaFreeRule(permission: Permission | undefined): boolean {
  if (!permission || permission.place === SCHENGEN) return true;
  const { isElectronic, daysAllowed } = permission.document;
  return isElectronic && daysAllowed === null && !permission.isResidence;
}

export function termsOf(traveller: Traveller, visit: Visit): Terms {
  const permission = permissionUsed(traveller, visit);
  if (!traveller.isPro) return { permission, rule: undefined, rollingLimit: null };

  const place = placeOf(visit.country);
  const visaFreeRule = visaFreeRuleOn(traveller, place, visit.entryDate);
  const rule = permission?.rule ?? (takesVisaFreeRule(permission) ? visaFreeRule : undefined);
  if (rule?.maxDays && rule.windowDays) {
    return {
      permission,
      rule,
      rollingLimit: { maxDays: rule.maxDays, windowDays: rule.windowDays },
    };
  }
  return { permission, rule, rollingLimit: place === SCHENGEN ? SCHENGEN_LIMIT : null };
}
