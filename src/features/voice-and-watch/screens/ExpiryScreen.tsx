import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { useHolders } from '@/features/holders';
import { useProfiles } from '@/features/profiles';
import { NotFound } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { DocumentChoice } from '../components/DocumentChoice';
import { ExpiryAnswer } from '../components/ExpiryAnswer';
import { questionSchema } from '../schema';
import { strings } from '../strings';
import type { Question } from '../types';
import { heldDocuments } from '../utils/heldDocuments';
import { matchDocuments, narrowToNext } from '../utils/matchDocuments';

const LONGEST_QUOTE = 48;

/** Shows what the assistant heard, but gives a stranger's link no room for a message. */
function quote({ person, country, type, q }: Question): string {
  const words = [person, country, type.replaceAll('_', ' '), q].filter(Boolean).join(' ');
  return words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE)}…` : words;
}

export function ExpiryScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const question = questionSchema.parse(parameters);
  const candidates = heldDocuments(useDocuments(), useHolders(), useProfiles());
  const today = useToday();
  const matches = matchDocuments(candidates, question, today);
  const answers = narrowToNext(matches, question, today);

  if (candidates.length === 0) {
    return <NotFound title={strings.emptyTitle} message={strings.empty} />;
  }
  if (matches.length === 0) {
    return <NotFound title={strings.noMatchTitle} message={strings.noMatch(quote(question))} />;
  }
  if (answers.length === 0) {
    return <NotFound title={strings.nothingDueTitle} message={strings.nothingDue} />;
  }
  if (answers.length > 1) return <DocumentChoice matches={answers} />;
  if (parameters.show === 'document') {
    return <Redirect href={`/document/${answers[0].document.id}`} />;
  }
  return <ExpiryAnswer held={answers[0]} />;
}
