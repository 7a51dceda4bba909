import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TYPE_ICONS } from '@/features/documents';
import { ProBadge } from '@/features/subscription';
import { formatDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { confirm, Row, Section, SwitchRow } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useAddDocument } from '../hooks/useAddDocument';
import { openStayRule } from '../navigation';
import { markVisaFree, unmarkVisaFree } from '../services/stayRuleStorage';
import { ruleStrings, strings } from '../strings';
import type { Permission, Place, StayRule, Traveller } from '../types';
import { describeDocument } from '../utils/labels';
import { placeName, SCHENGEN } from '../utils/places';
import { SCHENGEN_LIMIT } from '../utils/stayUsage';

interface RulesSectionProps {
  traveller: Traveller;
  place: Place;
}

function describeLimit(rule: StayRule | undefined, place: Place): string {
  const known = place === SCHENGEN ? ruleStrings.limitInWords(SCHENGEN_LIMIT) : null;
  return ruleStrings.limitInWords(rule ?? {}) ?? known ?? ruleStrings.noLimit;
}

function PermissionRow({
  permission,
  isPro,
}: {
  permission: Permission;
  isPro: boolean;
}): ReactNode {
  const { document, isResidence, rule, place, validTo } = permission;
  const takesRule = isPro && document.type === 'visa' && !(isResidence && place === SCHENGEN);
  const details = [
    takesRule && describeLimit(rule, place),
    validTo && strings.until(formatDate(validTo)),
  ];
  return (
    <Row
      icon={TYPE_ICONS[document.type]}
      title={describeDocument(document)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() =>
        takesRule
          ? openStayRule({ documentId: document.id })
          : router.push(`/document/${document.id}`)
      }
    />
  );
}

function VisaFreeRows({
  traveller: { holder, visaFreeRules, isPro },
  place,
}: RulesSectionProps): ReactNode {
  const owner = { holderId: holder.id, place };
  const rule = visaFreeRules.find((each) => each.place === place);
  const mark = useWrite(markVisaFree);
  const unmark = useWrite(unmarkVisaFree);

  async function askToUnmark(): Promise<void> {
    const question = {
      title: ruleStrings.removeTitle,
      message: ruleStrings.removeMessage(ruleStrings.withoutVisa(placeName(place), holder.name)),
      confirmLabel: ruleStrings.remove,
      isDestructive: true,
    };
    const hasLimit = ruleStrings.limitInWords(rule ?? {}) !== null;
    if (!hasLimit || (await confirm(question))) unmark.mutate(owner);
  }

  return (
    <>
      <SwitchRow
        icon={icons.passport}
        title={ruleStrings.noVisaNeeded}
        value={rule !== undefined}
        onChange={(isVisaFree) => (isVisaFree ? mark.mutate(owner) : askToUnmark())}
      />
      {rule && (
        <Row
          icon={icons.calendar}
          title={ruleStrings.visaFreeLimit}
          subtitle={isPro ? describeLimit(rule, place) : undefined}
          trailing={isPro ? undefined : <ProBadge />}
          onPress={() => openStayRule(owner)}
        />
      )}
    </>
  );
}

/** A person's ways into a place, each with its limit. */
export function RulesSection({ traveller, place }: RulesSectionProps): ReactNode {
  const addDocument = useAddDocument();
  const permissions = traveller.permissions.filter((held) => held.place === place && !held.ending);
  const newVisa = place === SCHENGEN ? { isSchengen: true } : { issuingCountry: place };
  const isVisaFree = traveller.visaFreeRules.some((rule) => rule.place === place);
  const needsLimit =
    traveller.isPro && place !== SCHENGEN && permissions.length === 0 && !isVisaFree;
  return (
    <Section label={ruleStrings.section} note={needsLimit ? ruleStrings.howToSetLimit : undefined}>
      {permissions.reverse().map((permission) => (
        <PermissionRow
          key={permission.document.id}
          permission={permission}
          isPro={traveller.isPro}
        />
      ))}
      <VisaFreeRows traveller={traveller} place={place} />
      <Row
        icon={icons.plus}
        title={ruleStrings.addVisa}
        onPress={() => addDocument({ type: 'visa', ...newVisa }, traveller.holder)}
      />
    </Section>
  );
}
