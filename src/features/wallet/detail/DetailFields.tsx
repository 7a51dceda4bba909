import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FIELD_LABELS, formatField, MARK_TONES, type TravelDocument } from '@/features/documents';
import { CopyRow, Section, Text } from '@/shared/components';

import { strings } from '../strings';

const SHOWN_FIELDS = [
  'number',
  'surname',
  'givenNames',
  'expiryDate',
  'issueDate',
  'birthDate',
  'nationality',
  'issuingCountry',
  'sex',
  'visaCategory',
  'entries',
] as const;

export function DetailFields({ document }: { document: TravelDocument }): ReactNode {
  return (
    <Section label={strings.details}>
      {SHOWN_FIELDS.map((field) => {
        const value = document[field];
        const mark = document.reviewMarks[field];
        if (!value) return null;
        return (
          <CopyRow
            key={field}
            label={FIELD_LABELS[field]}
            value={formatField(field, value)}
            mono={field === 'number'}
            caution={mark && { text: strings.marks[mark], tone: MARK_TONES[mark] }}
          />
        );
      })}
      {document.isSchengen && <CopyRow label={FIELD_LABELS.isSchengen} value={strings.yes} />}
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
  // A passport's 44 characters fit one line of the narrowest phone.
  zone: { fontSize: 10, lineHeight: 15, letterSpacing: -0.3 },
});
