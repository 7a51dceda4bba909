import type { ReactNode } from 'react';

import { describeError } from '@/lib/errors';
import { useAction } from '@/lib/queries';
import { Button, EmptyState, Notice, Row, Screen, Seal, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { shareTemplate } from '../services/csvStorage';
import { strings } from '../strings';

interface ImportIntroProps {
  /** Why the last file was refused. */
  error: Error | null;
  isPicking: boolean;
  onPick(): void;
}

export function ImportIntro({ error, isPicking, onPick }: ImportIntroProps): ReactNode {
  const template = useAction(shareTemplate);
  return (
    <Screen
      title={strings.importTitle}
      footer={<Button label={strings.chooseFile} isBusy={isPicking} onPress={onPick} />}
    >
      {error ? (
        <Notice tone="expired" title={strings.refusedTitle} message={describeError(error)} />
      ) : (
        <EmptyState
          art={
            <Seal
              tone="text"
              size={132}
              top={strings.sealTop}
              bottom={strings.sealCsv}
              icon={icons.table}
            />
          }
          title={strings.introTitle}
          message={strings.introMessage}
        />
      )}
      <Section label={strings.columnsLabel}>
        <Row icon={icons.check} title={strings.neededTitle} subtitle={strings.needed} />
        <Row icon={icons.plus} title={strings.optionalTitle} subtitle={strings.optional} />
        <Row
          icon={icons.download}
          title={strings.template}
          disabled={template.isPending}
          onPress={template.mutate}
        />
      </Section>
    </Screen>
  );
}
