import type { ReactNode } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import { Button, Notice, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { saveVisits } from '../services/visitStorage';
import { strings } from '../strings';
import type { Traveller, Visit, VisitFields, VisitInput } from '../types';
import { refusalOf, showInPlace } from '../utils/refusal';
import { findOverlap } from '../utils/visitDates';

interface SaveVisitsButtonProps {
  going: { traveller: Traveller; draft: VisitInput }[];
  handleSubmit: UseFormHandleSubmit<VisitFields>;
  onSaved(visits: Visit[]): void;
}

/** Shows a refusal until the form changes, and offers to end an open visit that is in the way. */
export function SaveVisitsButton({
  going,
  handleSubmit,
  onSaved,
}: SaveVisitsButtonProps): ReactNode {
  const today = useToday();
  const save = useWrite(saveVisits, { onSuccess: onSaved, onError: showInPlace });
  const drafts = going.map(({ draft }) => draft);
  const isUnchanged =
    JSON.stringify(save.variables?.slice(0, drafts.length)) === JSON.stringify(drafts);
  const refusal = isUnchanged ? refusalOf(save.error) : undefined;

  const endedVisits = going.flatMap(({ traveller, draft }) => {
    const other = findOverlap(traveller.visits, draft, today);
    const canEnd = other?.exitDate === null && other.entryDate <= draft.entryDate;
    return canEnd ? { ...other, exitDate: draft.entryDate } : [];
  });

  return (
    <>
      {refusal !== undefined && (
        <Notice tone="expired" title={strings.notSaved} message={refusal}>
          {endedVisits.length > 0 && (
            <TextButton
              label={strings.endOpenVisit(endedVisits[0].exitDate)}
              onPress={() => save.mutate([...drafts, ...endedVisits])}
            />
          )}
        </Notice>
      )}
      <Button
        label={strings.save}
        isBusy={save.isPending}
        disabled={drafts.length === 0}
        onPress={handleSubmit(() => save.mutate(drafts))}
      />
    </>
  );
}
