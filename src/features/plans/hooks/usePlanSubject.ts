import { documentTitle, TYPE_ICONS, useDocument } from '@/features/documents';
import { useHolder, useHolders } from '@/features/holders';
import { useProfile, useProfiles } from '@/features/profiles';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Plan } from '../types';

/** Whose plan it is, and for what: "Maya · Passport · Canada". */
export function usePlanSubject(plan: Plan): { label: string; icon: string } {
  const document = useDocument(plan.documentId);
  const holder = useHolder(document?.holderId ?? null);
  const profile = useProfile(plan.profileId);
  const hasProfiles = useProfiles().length > 1;
  const hasPeople = useHolders().length > 1;

  const who = hasProfiles || (hasPeople && holder) ? (holder ?? profile)?.name : undefined;
  const what = document ? documentTitle(document) : strings.kinds.standalone;
  return {
    label: who ? `${who} · ${what}` : what,
    icon: document ? TYPE_ICONS[document.type] : icons.checklist,
  };
}
