import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type DocumentField,
  FIELD_LABELS,
  fieldText,
  MARK_TONES,
  type TravelDocument,
} from '@/features/documents';
import { CopyRow, Section, Text } from '@/shared/components';
import { space } from '@/shared/theme';

import { strings } from '../strings';

const LINES: DocumentField[][] = [
  ['number'],
  ['surname'],
  ['givenNames'],
  ['issueDate', 'expiryDate'],
  ['birthDate', 'sex'],
  ['nationality', 'issuingCountry'],
  ['visaCategory', 'entries'],
  ['visaKind', 'daysAllowed'],
  ['validFrom'],
  ['isSchengen', 'isElectronic'],
];

// Room for a date and its copy icon. With large text, two no longer share a line.
const NARROWEST_FIELD = 130;

interface FieldLineProps {
  document: TravelDocument;
  fields: DocumentField[];
}

function FieldLine({ document, fields }: FieldLineProps): ReactNode {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;

  return (
    <View style={styles.line}>
      {fields.map((field) => {
        const mark = document.reviewMarks[field];
        if (!document[field]) return null;
        return (
          <View key={field} style={[styles.field, { flexBasis }]}>
            <CopyRow
              label={FIELD_LABELS[field]}
              value={fieldText(document, field)}
              mono={field === 'number'}
              caution={mark && { text: strings.marks[mark], tone: MARK_TONES[mark] }}
            />
          </View>
        );
      })}
    </View>
  );
}

export function DetailFields({ document }: { document: TravelDocument }): ReactNode {
  return (
    <Section label={strings.details}>
      {LINES.map((fields) => (
        <FieldLine key={fields[0]} document={document} fields={fields} />
      ))}
      {Object.entries(document.extra).map(([name, value]) => (
        <CopyRow key={name} label={name} value={value} />
      ))}
      {document.mrzRaw !== null && (
        <CopyRow label={strings.machineZone} value={document.mrzRaw}>
          <Text mono tone="textSecondary" allowFontScaling={false} style={styles.zone}>
            {document.mrzRaw}
          </Text>
        </CopyRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  // A passport's 44 characters fit one line of the narrowest phone.
  zone: { fontSize: 10, lineHeight: 15, letterSpacing: -0.3 },
});
