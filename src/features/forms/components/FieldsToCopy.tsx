import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type DocumentField,
  FIELD_LABELS,
  fieldText,
  MARK_TONES,
  type TravelDocument,
} from '@/features/documents';
import { CopyRow } from '@/shared/components';
import { space } from '@/shared/theme';

import { useDateFormat } from '../hooks/useDateFormat';
import { strings } from '../strings';
import { copiedField } from '../utils/copiedText';

// Fields share a line while each has this much room, so large text or a long name parts them.
const NARROWEST_FIELD = 130;
const WIDTH_PER_LETTER = 11;

interface FieldsToCopyProps {
  document: TravelDocument;
  /** The fields that share each line. Empty ones are left out. */
  lines: DocumentField[][];
}

export function FieldsToCopy({ document, lines }: FieldsToCopyProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const dateFormat = useDateFormat();

  function row(field: DocumentField, flexBasis: number): ReactNode {
    const mark = document.reviewMarks[field];
    return (
      <View key={field} style={[styles.field, { flexBasis }]}>
        <CopyRow
          label={FIELD_LABELS[field]}
          value={fieldText(document, field)}
          copiedAs={copiedField(document, field, dateFormat)}
          mono={field === 'number'}
          caution={mark && { text: strings.marks[mark], tone: MARK_TONES[mark] }}
        />
      </View>
    );
  }

  return lines.map((fields) => {
    const mostLetters = Math.max(...fields.map((field) => fieldText(document, field).length));
    const width = Math.max(NARROWEST_FIELD, mostLetters * WIDTH_PER_LETTER) * fontScale;
    return (
      <View key={fields[0]} style={styles.line}>
        {fields.filter((field) => document[field]).map((field) => row(field, width))}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
