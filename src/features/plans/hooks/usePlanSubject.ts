import { documentTitle, TYPE_ICONS, useDocument } from '@/features/documents';
import { useProfile, useProfiles } from '@/features/profiles';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Plan } from '../types';

/** Whose plan it is, and for what: "Maya · Passport · Canada". */
export function usePlanSubject(plan: Plan): { label: string; icon: string } {
  const document = useDocument(plan.documentId);
  const profile = useProfile(plan.profileId);
  const hasOthers = useProfiles().length > 1;
  const what = document ? documentTitle(document) : strings.kinds.standalone;

  return {
    label: profile && hasOthers ? `${profile.name} · ${what}` : what,
    icon: document ? TYPE_ICONS[document.type] : icons.checklist,
  };
}
