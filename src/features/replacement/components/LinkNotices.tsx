import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { documentNoun, identify, type TravelDocument } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { Notice, Row, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { undoReplacement } from '../services/replacementStorage';
import { strings } from '../strings';
import type { Replacement } from '../types';

export function LinkToNewer({ replacement }: { replacement: Replacement }): ReactNode {
  const { older, newer } = replacement;
  const undo = useWrite(undoReplacement);
  return (
    <Notice
      icon={icons.renew}
      title={strings.replacedTitle(documentNoun(newer))}
      message={strings.replacedMessage}
    >
      {newer.id !== older.id && (
        <TextButton label={strings.openNew} onPress={() => router.push(`/document/${newer.id}`)} />
      )}
      <TextButton label={strings.undo} tone="textQuiet" onPress={() => undo.mutate(replacement)} />
    </Notice>
  );
}

/** A quiet row, as it stays for the life of the new document. Undo is on the older one. */
export function LinkToOlder({ older }: { older: TravelDocument }): ReactNode {
  return (
    <Row
      icon={icons.renew}
      title={strings.replacesTitle(documentNoun(older))}
      subtitle={identify(older)}
      onPress={() => router.push(`/document/${older.id}`)}
    />
  );
}
