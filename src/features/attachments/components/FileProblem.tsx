import type { ReactNode } from 'react';

import { NeedsProError } from '@/features/subscription';
import { describeError } from '@/lib/errors';
import { EmptyState, Seal } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { UnreadablePdfError } from '../services/openPdf';
import { strings } from '../strings';

/** Says why a file was not picked or opened. */
export function FileProblem({ error }: { error: unknown }): ReactNode {
  const problem = error instanceof UnreadablePdfError ? error.problem : null;
  const title = problem ? strings.problems[problem].title : strings.notOpened;
  const icon = problem === 'locked' ? icons.lock : icons.page;
  useAnnouncement(title);

  return (
    <EmptyState
      art={<Seal tone="expiring" size={112} icon={icon} {...strings.seal} />}
      title={title}
      message={error instanceof NeedsProError ? strings.tooLarge : describeError(error)}
    />
  );
}
