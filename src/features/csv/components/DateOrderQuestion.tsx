import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dates';
import { ChoiceField } from '@/shared/components';

import { strings } from '../strings';
import type { DateOrder, DateQuestion } from '../table/types';

interface DateOrderQuestionProps {
  question: DateQuestion;
  onAnswer(order: DateOrder): void;
}

export function DateOrderQuestion({ question, onAnswer }: DateOrderQuestionProps): ReactNode {
  const { line, text, answers, order } = question;
  const options = Object.fromEntries(answers.map(([each, date]) => [each, formatDate(date)]));
  return (
    <ChoiceField
      label={strings.dateQuestion(text, line)}
      hint={strings.dateHint}
      caution={order ? undefined : { text: strings.dateNeeded, tone: 'expiring' }}
      options={options as Record<DateOrder, string>}
      value={order}
      onChange={onAnswer}
    />
  );
}
