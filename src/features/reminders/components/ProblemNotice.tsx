import type { ReactNode } from 'react';

import { Banner, Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import type { Tone } from '@/shared/theme';

import { type ReminderProblem, useRemedy } from '../hooks/useReminderProblems';
import { problemWords } from '../strings';

function appearanceOf(problem: ReminderProblem): { icon: string; tone: Tone } {
  const isQuestion = problem === 'undecided';
  return isQuestion
    ? { icon: icons.bell, tone: 'text' }
    : { icon: icons.warning, tone: 'expiring' };
}

/** Says what keeps reminders from arriving, with the button that mends it. */
export function ProblemNotice({ problem }: { problem: ReminderProblem }): ReactNode {
  const remedy = useRemedy();
  const { title, message, action } = problemWords[problem];
  return (
    <Notice {...appearanceOf(problem)} title={title} message={message}>
      <TextButton label={action} onPress={() => remedy(problem)} />
    </Notice>
  );
}

/** The same in less room, for the Wallet. */
export function ProblemBanner({ problem }: { problem: ReminderProblem }): ReactNode {
  const remedy = useRemedy();
  const { title, message, action } = problemWords[problem];
  return (
    <Banner
      {...appearanceOf(problem)}
      title={title}
      message={message}
      actionLabel={action}
      onPress={() => remedy(problem)}
    />
  );
}
