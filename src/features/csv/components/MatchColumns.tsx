import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Row, Screen, Section, Text } from '@/shared/components';

import type { OpenFile } from '../hooks/useCsvFile';
import { strings, type Words } from '../strings';
import { ColumnSheet } from './ColumnSheet';
import { EncodingQuestion } from './EncodingQuestion';
import { columnsOf } from '../table/matchColumns';
import type { Layout, Positions } from '../table/types';

interface MatchColumnsProps<Column extends string> extends OpenFile<Column, unknown> {
  words: Words;
  layout: Layout<Column>;
  sameForAllFields: ReactNode;
  onDone(): void;
}

export function MatchColumns<Column extends string>({
  words,
  layout,
  file,
  picker,
  choose,
  sameForAllFields,
  onDone,
}: MatchColumnsProps<Column>): ReactNode {
  const { fileColumns, positions, sameForAll, unmatched, choices } = file;
  const [openColumn, setOpenColumn] = useState<Column | null>(null);
  const labelOf = (column: Column): string => layout.columns[column].label;
  const listed = columnsOf(layout).filter(
    (column) =>
      !layout.columns[column].isRare ||
      positions.has(column) ||
      unmatched.includes(column) ||
      choices.positions?.[column] === null,
  );

  function sourceOf(column: Column): string {
    const position = positions.get(column);
    if (position !== undefined) return fileColumns[position].heading;
    if (sameForAll[column]) return strings.sameForAll;
    return unmatched.includes(column) ? strings.choose : '';
  }

  return (
    <Screen
      title={words.importTitle}
      footer={
        <>
          <Button label={strings.continue} disabled={unmatched.length > 0} onPress={onDone} />
          <Button
            label={strings.chooseAnother}
            variant="quiet"
            isBusy={picker.isPicking}
            onPress={picker.pick}
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="heading">
          {strings.matchTitle}
        </Text>
        <Text variant="label" tone={unmatched.length > 0 ? 'expiring' : 'textQuiet'}>
          {unmatched.length > 0 ? strings.stillNeeded(unmatched.map(labelOf)) : strings.matchHint}
        </Text>
      </View>
      <EncodingQuestion file={file} choose={choose} />
      {sameForAllFields}
      <Section label={strings.columnsLabel}>
        {listed.map((column) => (
          <Row
            key={column}
            title={labelOf(column)}
            tone={unmatched.includes(column) ? 'expiring' : 'text'}
            value={sourceOf(column)}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </Section>
      {openColumn !== null && (
        <ColumnSheet
          title={labelOf(openColumn)}
          fileColumns={fileColumns}
          position={
            unmatched.includes(openColumn) ? undefined : (positions.get(openColumn) ?? null)
          }
          onChoose={(position) => {
            setOpenColumn(null);
            choose({ positions: { [openColumn]: position } as Positions<Column> });
          }}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Screen>
  );
}
