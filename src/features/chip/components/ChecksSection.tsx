import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { ChipFacts } from '../types';
import { type CheckWords, describeChecks } from '../utils/describeChecks';

function CheckRow({ check, onPress }: { check: CheckWords; onPress?(): void }): ReactNode {
  return (
    <Row
      icon={check.hasPassed ? icons.check : icons.info}
      tone={check.hasPassed ? 'text' : 'textQuiet'}
      title={check.title}
      subtitle={check.note}
      onPress={onPress}
    />
  );
}

function openCertificates(): void {
  router.push('/issuer-certificates');
}

export function ChecksSection({ facts }: { facts: ChipFacts }): ReactNode {
  const { intact, issuer, originalChip } = describeChecks(facts);
  return (
    <Section label={strings.checks}>
      <CheckRow check={intact} />
      <CheckRow check={issuer} onPress={issuer.hasPassed ? undefined : openCertificates} />
      <CheckRow check={originalChip} />
    </Section>
  );
}
