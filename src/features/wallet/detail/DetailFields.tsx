import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DocumentField, TravelDocument } from '@/features/documents';
import { FieldsToCopy } from '@/features/forms';
import { CopyRow, Section, Text } from '@/shared/components';

import { strings } from '../strings';

const LINES: DocumentField[][] = [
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

/** All but the number, which is at the top of the screen. */
export function DetailFields({ document }: { document: TravelDocument }): ReactNode {
  return (
    <Section label={strings.details}>
      <FieldsToCopy document={document} lines={LINES} />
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
