import type { ReactNode } from 'react';

import { describeError } from '@/lib/errors';
import { useAction } from '@/lib/queries';
import { Button, EmptyState, Notice, Row, Screen, Seal, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { FilePicker } from '../hooks/useCsvFile';
import { shareTemplate } from '../services/csvFiles';
import { strings, type Words } from '../strings';

interface ImportIntroProps {
  words: Words;
  /** The headings of a blank file. */
  template: readonly string[];
  picker: FilePicker;
}

export function ImportIntro({ words, template, picker }: ImportIntroProps): ReactNode {
  const { error, isPicking, pick } = picker;
  const sharing = useAction(shareTemplate);
  return (
    <Screen
      title={words.importTitle}
      footer={<Button label={strings.chooseFile} isBusy={isPicking} onPress={pick} />}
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
          title={words.introTitle}
          message={words.introMessage}
        />
      )}
      <Section label={strings.columnsLabel}>
        <Row icon={icons.check} title={strings.neededTitle} subtitle={words.needed} />
        <Row icon={icons.plus} title={strings.optionalTitle} subtitle={words.optional} />
        <Row
          icon={icons.download}
          title={strings.template}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(template)}
        />
      </Section>
    </Screen>
  );
}
