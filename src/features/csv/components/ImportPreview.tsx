import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Screen, Text, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { OpenFile } from '../hooks/useCsvFile';
import { strings, type Words } from '../strings';
import type { Layout } from '../table/types';
import type { ImportPlan } from '../types';
import { DateOrderQuestion } from './DateOrderQuestion';
import { EncodingQuestion } from './EncodingQuestion';
import { MatchColumns } from './MatchColumns';
import { PlanCounts } from './PlanCounts';
import { PlanRows } from './PlanRows';

interface ImportPreviewProps<Column extends string, Item> extends OpenFile<Column, unknown> {
  words: Words;
  layout: Layout<Column>;
  plan: ImportPlan<Item>;
  draw(item: Item): ReactNode;
  onImport(): void;
  /** Fields that give every row what the file has no column for. */
  sameForAllFields: ReactNode;
  /** Questions and notices for this kind of file. */
  children: ReactNode;
}

/** What a file would do, and the questions that it leaves open. */
export function ImportPreview<Column extends string, Item>({
  plan,
  draw,
  onImport,
  children,
  ...source
}: ImportPreviewProps<Column, Item>): ReactNode {
  const { words, file, picker, choose } = source;
  const [isMatching, setIsMatching] = useState(file.unmatched.length > 0);
  if (isMatching) return <MatchColumns {...source} onDone={() => setIsMatching(false)} />;

  const awaitsDateOrder = file.dateQuestion?.order === null;
  const offersImport = awaitsDateOrder || plan.added.length + (plan.updated?.length ?? 0) > 0;
  return (
    <Screen
      title={words.importTitle}
      footer={
        <>
          {offersImport && (
            <Button label={strings.confirmImport} disabled={awaitsDateOrder} onPress={onImport} />
          )}
          <Button
            label={strings.chooseAnother}
            variant={offersImport ? 'quiet' : 'outline'}
            isBusy={picker.isPicking}
            onPress={picker.pick}
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="label" tone="textQuiet">
          {strings.rowCount(file.rows.length + file.skipped.length)}
          {file.unusedColumns.length > 0 && ` · ${strings.unusedColumns(file.unusedColumns)}`}
        </Text>
        <TextButton
          icon={icons.table}
          label={strings.matchTitle}
          onPress={() => setIsMatching(true)}
        />
      </View>
      {file.dateQuestion && (
        <DateOrderQuestion
          question={file.dateQuestion}
          onAnswer={(dateOrder) => choose({ dateOrder })}
        />
      )}
      <EncodingQuestion file={file} choose={choose} />
      {!awaitsDateOrder && (
        <>
          <PlanCounts plan={plan} labels={strings.planned} />
          {children}
          <PlanRows plan={plan} labels={strings.planned} draw={draw} />
        </>
      )}
    </Screen>
  );
}
