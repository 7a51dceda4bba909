import type { ReactNode } from 'react';

import { useNfcAvailability } from '@/features/chip';
import type { TravelDocument } from '@/features/documents';
import { Button, EmptyState, Row, Screen, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useMissingRequirements } from '../hooks/useCard';
import { type Issuing, useNextStep } from '../hooks/useNextStep';
import { strings } from '../strings';
import type { Requirement } from '../types';
import { FannedPapers } from './FannedPapers';
import { REQUIREMENTS } from '../utils/requirements';

function RequirementRow({ name, isMet }: { name: Requirement; isMet: boolean }): ReactNode {
  const lacksNfc = useNfcAvailability().data === 'missing';
  const { title, missing } = strings.requirements[name];
  if (isMet) return <Row icon={icons.check} title={title} />;

  const subtitle = name === 'verified' && lacksNfc ? strings.needsNfc : missing;
  return <Row icon={icons.info} tone="expiring" title={title} subtitle={subtitle} />;
}

/** Says what a card is, and what is still missing for one. */
export function NoCard({
  document,
  issuing,
}: {
  document: TravelDocument;
  issuing: Issuing;
}): ReactNode {
  const missing = useMissingRequirements(document);
  const nextStep = useNextStep(document, issuing, strings.issue);
  // That a passport is in use goes without saying.
  const listed = REQUIREMENTS.filter((name) => name !== 'inUse' || missing.includes(name));

  return (
    <Screen title={strings.title} footer={nextStep && <Button {...nextStep} />}>
      <EmptyState
        art={<FannedPapers />}
        title={strings.introTitle}
        message={strings.introMessage}
      />
      <Section label={strings.needs}>
        {listed.map((name) => (
          <RequirementRow key={name} name={name} isMet={!missing.includes(name)} />
        ))}
      </Section>
    </Screen>
  );
}
