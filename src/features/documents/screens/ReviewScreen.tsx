import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { withoutCopiesOf } from '@/features/attachments/headless';
import { firstName, holderName, useHolders } from '@/features/holders';
import { useProfiles } from '@/features/profiles';
import type { Services } from '@/lib/services';

import { DocumentForm } from '../form/DocumentForm';
import { saveChanges } from '../form/saveWithQuestions';
import { type UpdateQuestion, UpdateSheet } from '../form/UpdateSheet';
import { useDocuments } from '../hooks/useDocuments';
import { useDraft } from '../hooks/useDraft';
import { useInitialInput } from '../hooks/useInitialInput';
import { strings } from '../strings';
import type { DocumentInput, TravelDocument } from '../types';
import { findDuplicate } from '../utils/duplicates';
import { combineUpdates, listUpdates, type Update } from '../utils/updates';

interface ReviewScreenProps {
  /** Saves a document that is not in the wallet yet. Null if the user thinks better of it. */
  add(
    services: Services,
    wallet: TravelDocument[],
    input: DocumentInput,
  ): Promise<TravelDocument | null>;
}

export function ReviewScreen({ add }: ReviewScreenProps): ReactNode {
  const { values, notice, later } = useDraft();
  const initial = useInitialInput(values);
  const wallet = useDocuments();
  const holders = useHolders();
  const profiles = useProfiles();
  const [question, setQuestion] = useState<UpdateQuestion | null>(null);
  const isCaptured =
    initial.source !== 'manual' || initial.images.length > 0 || initial.attachments.length > 0;

  /** The line for another person or profile than the stored document's, if the form has one. */
  function moves(stored: TravelDocument, { holderId, profileId }: DocumentInput): Update[] {
    if (holderId !== null && holderId !== stored.holderId) {
      const holder = holders.find(({ id }) => id === holderId);
      const name = holder ? holderName(holder) : strings.someoneElse;
      const description = strings.change(strings.sections.holder, holderName(stored), name);
      return [{ description, changes: { holderId, profileId } }];
    }
    const profile = profiles.find(({ id }) => id === profileId && id !== stored.profileId);
    if (!profile) return [];
    const description = strings.updates.profile(firstName(stored), profile.name);
    return [{ description, changes: { profileId }, needsTick: profileId === initial.profileId }];
  }

  async function save(services: Services, input: DocumentInput): Promise<TravelDocument | null> {
    const stored = findDuplicate(wallet, input);
    if (!stored) return add(services, wallet, input);

    const attachments = await withoutCopiesOf(services, stored.attachments, input.attachments);
    const updates = [...listUpdates(stored, { ...input, attachments }), ...moves(stored, input)];
    const accepted = await new Promise<Update[] | null>((answer) =>
      setQuestion({ stored, updates, answer }),
    );
    setQuestion(null);
    return (
      accepted && saveChanges(services, wallet, stored, combineUpdates(stored, input, accepted))
    );
  }

  return (
    <>
      <DocumentForm
        title={isCaptured ? strings.reviewTitle : strings.newTitle}
        initial={initial}
        later={later}
        notice={notice}
        startsUnsaved={isCaptured}
        save={save}
        onSaved={({ id }) => router.replace(`/document/${id}`)}
      />
      {question && <UpdateSheet {...question} />}
    </>
  );
}
