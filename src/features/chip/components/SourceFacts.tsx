import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { formatDate } from '@/lib/dates';
import { Text } from '@/shared/components';
import { space } from '@/shared/theme';

import type { SourceSummary } from '../services/issuerSources';
import { certificateStrings as words } from '../strings/certificates';
import { sourceSize } from '../utils/describeSource';
import { formatFingerprint } from '../utils/formatFingerprint';

interface FactProps {
  label: string;
  value: string | null;
  mono?: boolean;
}

function Fact({ label, value, mono }: FactProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text variant="caption" tone="textQuiet">
        {label}
      </Text>
      <Text mono={mono}>{value}</Text>
    </View>
  );
}

/** Who is behind a file of certificates, and how much it holds. */
export function SourceFacts({ source }: { source: SourceSummary }): ReactNode {
  const { kind, signer, signedOn, authorityFingerprint, fileName } = source;
  const signerNames = signer && [
    signer.commonName,
    signer.organisation,
    countryName(signer.country),
  ];

  return (
    <View style={styles.facts}>
      {signerNames ? (
        <Fact
          label={kind === 'certificate' ? words.belongsTo : words.signedBy}
          value={signerNames.filter(Boolean).join(', ')}
        />
      ) : (
        <Fact label={words.file} value={fileName} />
      )}
      <Fact label={words.signedOn} value={signedOn && formatDate(signedOn)} />
      <Fact label={words.holds} value={sourceSize(source)} />
      <Fact
        label={words.fingerprint}
        value={authorityFingerprint && formatFingerprint(authorityFingerprint)}
        mono
      />
      <Text variant="caption" tone="textQuiet">
        {authorityFingerprint ? words.fingerprintNote : words.noFingerprintNote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md },
  fact: { gap: 2 },
});
