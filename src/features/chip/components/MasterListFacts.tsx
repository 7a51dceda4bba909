import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { formatDate } from '@/lib/dates';
import { Text } from '@/shared/components';
import { space } from '@/shared/theme';

import type { MasterListSummary } from '../services/issuerCertificates';
import { strings } from '../strings';
import { formatFingerprint } from '../utils/formatFingerprint';

const words = strings.certificates;

interface FactProps {
  label: string;
  value: string | null;
  mono?: boolean;
}

function Fact({ label, value, mono }: FactProps): ReactNode {
  return (
    <View style={styles.fact}>
      <Text variant="caption" tone="textQuiet">
        {label}
      </Text>
      {value ? <Text mono={mono}>{value}</Text> : <Text tone="textQuiet">{words.notStated}</Text>}
    </View>
  );
}

/** Who signed a master list, when, and how much it holds. */
export function MasterListFacts({ list }: { list: MasterListSummary }): ReactNode {
  const { signer, signedOn, authorityFingerprint } = list;
  const signerNames = [signer.commonName, signer.organisation, countryName(signer.country)];
  const counts = Object.values(list.certificateCounts);
  const total = counts.reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.facts}>
      <Fact label={words.signedBy} value={signerNames.filter(Boolean).join(', ')} />
      <Fact label={words.signedOn} value={signedOn && formatDate(signedOn)} />
      <Fact
        label={words.holds}
        value={`${words.certificateCount(total)} · ${words.countryCount(counts.length)}`}
      />
      <Fact
        label={words.fingerprint}
        value={authorityFingerprint && formatFingerprint(authorityFingerprint)}
        mono
      />
      <Text variant="caption" tone="textQuiet">
        {words.fingerprintNote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md },
  fact: { gap: 2 },
});
