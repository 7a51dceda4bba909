import type { ReactNode } from 'react';

import { Notice, TextButton } from '@/shared/components';

import { strings } from '../strings';
import { useReviewMarks } from './useDocumentField';
import { DOCUMENT_FIELDS, FIELD_LABELS } from '../utils/labels';

/** Names the marked fields at the top, since some are far down the form. */
export function MarksNotice(): ReactNode {
  const { marks, confirmField } = useReviewMarks();

  if (marks.mrzRaw) {
    return (
      <Notice tone="expired" message={strings.wholeScanFailed}>
        <TextButton label={strings.confirmAll} onPress={() => confirmField('mrzRaw')} />
      </Notice>
    );
  }

  const doubted = DOCUMENT_FIELDS.filter(
    (field) => marks[field] === 'failed' || marks[field] === 'unsure',
  );
  if (doubted.length === 0) return null;
  return (
    <Notice
      tone={doubted.some((field) => marks[field] === 'failed') ? 'expired' : 'expiring'}
      message={strings.toCheck(doubted.map((field) => FIELD_LABELS[field].toLowerCase()))}
    />
  );
}
