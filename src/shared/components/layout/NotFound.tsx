import { useIsMutating } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { Button } from '../basics/Button';
import { Seal } from '../seals/Seal';

/** The screen for a link that leads nowhere. */
export function NotFound({ title, message }: { title: string; message: string }): ReactNode {
  const isFocused = useIsFocused();
  const isWriting = useIsMutating() > 0;
  // The screen of something that was just deleted slides away blank.
  if (isWriting || !isFocused) return null;

  return (
    <Screen title="">
      <EmptyState
        art={
          <Seal tone="textQuiet" size={132} top="Return to" bottom="sender" icon={icons.search} />
        }
        title={title}
        message={message}
      >
        <Button label={strings.toWallet} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
