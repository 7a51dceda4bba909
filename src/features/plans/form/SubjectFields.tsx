import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { TravelDocument } from '@/features/documents';
import { ProfileField, useProfiles } from '@/features/profiles';
import { openPaywall } from '@/features/subscription';
import { useServices } from '@/lib/ServicesContext';
import { ChoiceField, TextField } from '@/shared/components';

import { useHasRoomForStandalone } from '../hooks/usePlans';
import { strings } from '../strings';
import type { PlanInput, PlanKind } from '../types';
import { DocumentField } from './DocumentField';
import { usePlanField } from './usePlanField';
import { renewalDraft } from '../utils/drafts';

const SUGGESTED_FIELDS = ['title', 'targetDate', 'remindAt', 'steps'] as const;

/** What the plan is for. `savedKind` is null for a new plan. */
export function SubjectFields({ savedKind }: { savedKind: PlanKind | null }): ReactNode {
  const services = useServices();
  const form = useFormContext<PlanInput>();
  const kind = usePlanField('kind');
  const documentId = usePlanField('documentId');
  const profileId = usePlanField('profileId');
  const title = usePlanField('title');
  const hasProfiles = useProfiles().length > 1;
  const mayBeStandalone = useHasRoomForStandalone() || savedKind === 'standalone';

  function chooseKind(chosen: PlanKind): void {
    if (chosen === 'standalone' && !mayBeStandalone) openPaywall('standalonePlans');
    else kind.onChange(chosen);
  }

  /** Fills in what the user has not set, and leaves the rest. */
  function suggestFor(document: TravelDocument): void {
    const draft = renewalDraft(services, document);
    const untouched = SUGGESTED_FIELDS.filter((name) => !form.getFieldState(name).isDirty);
    untouched.forEach((name) => form.resetField(name, { defaultValue: draft[name] }));
  }

  function chooseDocument(document: TravelDocument): void {
    if (savedKind === null) suggestFor(document);
    documentId.onChange(document.id);
    profileId.onChange(document.profileId);
  }

  return (
    <>
      <ChoiceField
        label={strings.fields.kind}
        hint={strings.kindHints[kind.value]}
        options={strings.kinds}
        value={kind.value}
        onChange={chooseKind}
      />
      {kind.value === 'renewal' && <DocumentField {...documentId} onChange={chooseDocument} />}
      {kind.value === 'standalone' && hasProfiles && <ProfileField {...profileId} />}
      <TextField
        label={strings.fields.title}
        placeholder={kind.value === 'standalone' ? strings.titleExample : undefined}
        {...title}
      />
    </>
  );
}
