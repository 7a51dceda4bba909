import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { holderName } from '@/features/holders';
import { Button, CheckRow, Sheet, Text } from '@/shared/components';

import { strings } from '../strings';
import type { TravelDocument } from '../types';
import { documentNoun } from '../utils/labels';
import type { Update } from '../utils/updates';

export interface UpdateQuestion {
  stored: TravelDocument;
  updates: Update[];
  /** Null leaves the stored document as it is. */
  answer(accepted: Update[] | null): void;
}

/** "Update existing?", with each change to take or leave. */
export function UpdateSheet({ stored, updates, answer }: UpdateQuestion): ReactNode {
  const [accepted, setAccepted] = useState(updates.filter(({ needsTick }) => !needsTick));
  // The save that asked must end, even if a link takes the screen away.
  useEffect(() => () => answer(null), [answer]);

  function setIsAccepted(update: Update, isAccepted: boolean): void {
    setAccepted(isAccepted ? [...accepted, update] : accepted.filter((other) => other !== update));
  }

  return (
    <Sheet title={strings.duplicateTitle} onClose={() => answer(null)}>
      <Text tone="textSecondary">
        {strings.duplicateMessage(documentNoun(stored), holderName(stored))}{' '}
        {updates.length > 0 ? strings.tickUpdates : strings.noUpdates}
      </Text>
      <View>
        {updates.map((update) => (
          <CheckRow
            key={update.description}
            title={update.description}
            isChecked={accepted.includes(update)}
            onChange={(isChecked) => setIsAccepted(update, isChecked)}
          />
        ))}
      </View>
      <Button label={strings.duplicateConfirm} onPress={() => answer(accepted)} />
      <Button label={strings.cancel} variant="quiet" onPress={() => answer(null)} />
    </Sheet>
  );
}
