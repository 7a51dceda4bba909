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

// Room for a date and its copy icon. With large text, two no longer share a line.
const NARROWEST_FIELD = 130;

interface FieldsToCopyProps {
  document: TravelDocument;
  /** The fields that share each line. Empty ones are left out. */
  lines: DocumentField[][];
}

export function FieldsToCopy({ document, lines }: FieldsToCopyProps): ReactNode {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  const dateFormat = useDateFormat();

  function row(field: DocumentField): ReactNode {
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

  return lines.map((fields) => (
    <View key={fields[0]} style={styles.line}>
      {fields.filter((field) => document[field]).map(row)}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
