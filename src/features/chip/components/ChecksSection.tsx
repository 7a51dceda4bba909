import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { ChipFacts } from '../types';
import { type CheckWords, describeChecks } from '../utils/describeChecks';

interface CheckRowProps {
  check: CheckWords;
  action?: { value: string; onPress(): void };
}

function CheckRow({ check, action }: CheckRowProps): ReactNode {
  return (
    <Row
      icon={check.hasPassed ? icons.check : icons.info}
      tone={check.hasPassed ? 'text' : 'textQuiet'}
      title={check.title}
      subtitle={check.note}
      {...action}
    />
  );
}

const IMPORT = {
  value: strings.importCertificates,
  onPress: (): void => router.push('/issuer-certificates'),
};

export function ChecksSection({ facts }: { facts: ChipFacts }): ReactNode {
  const { intact, issuer, originalChip } = describeChecks(facts);
  return (
    <Section label={strings.checks}>
      <CheckRow check={intact} />
      <CheckRow check={issuer} action={issuer.hasPassed ? undefined : IMPORT} />
      <CheckRow check={originalChip} />
    </Section>
  );
}
