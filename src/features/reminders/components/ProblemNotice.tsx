import type { ReactNode } from 'react';

import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { type ReminderProblem, useRemedy } from '../hooks/useReminderProblems';
import { problemWords } from '../strings';

/** Says what keeps reminders from arriving, with the button that mends it. */
export function ProblemNotice({ problem }: { problem: ReminderProblem }): ReactNode {
  const remedy = useRemedy();
  const { title, message, action } = problemWords[problem];
  const isQuestion = problem === 'undecided';

  return (
    <Notice
      title={title}
      message={message}
      tone={isQuestion ? 'text' : 'expiring'}
      icon={isQuestion ? icons.bell : undefined}
    >
      <TextButton label={action} onPress={() => remedy(problem)} />
    </Notice>
  );
}
