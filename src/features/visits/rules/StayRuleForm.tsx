import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { formatDate, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  ChoiceField,
  DateField,
  DeleteRow,
  Screen,
  Section,
  Text,
  TextField,
} from '@/shared/components';
import { useFormField, useLeaveGuard } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';

import type { StayRuleFields } from '../schema';
import { removeStayRule, saveStayRule } from '../services/stayRuleStorage';
import { ruleStrings, strings } from '../strings';
import type { Place, RuleOwner, StayLimit, StayRule, Validity } from '../types';
import { ruleFormSchema, ruleFormValues } from './ruleFormValues';
import { StayOffer } from './StayOffer';

interface StayRuleFormProps {
  owner: RuleOwner;
  /** Whose rule it is, in words. */
  subject: string;
  place: Place | undefined;
  stored: StayRule | undefined;
  visa?: TravelDocument;
}

export function StayRuleForm({
  owner,
  subject,
  place,
  stored,
  visa,
}: StayRuleFormProps): ReactNode {
  const isPro = useIsPro();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: ruleFormValues(stored, place),
  });
  const kind = useFormField(control, 'kind');
  const markSaved = useLeaveGuard(formState.isDirty);
  const save = useWrite((services, rule: StayRuleFields) => saveStayRule(services, owner, rule), {
    onSuccess: leave,
  });

  function leave(): void {
    markSaved();
    goBack();
  }

  function countField(name: keyof StayLimit): ReactNode {
    return (
      <Controller
        key={name}
        control={control}
        name={name}
        rules={{ deps: 'windowDays' }}
        render={({ field, fieldState }) => (
          <TextField
            label={ruleStrings.counts[name]}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            inputMode="numeric"
          />
        )}
      />
    );
  }

  function validityField(name: keyof Validity, onVisa?: IsoDate | null): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: 'validTo' }}
        render={({ field, fieldState }) => (
          <DateField
            label={ruleStrings[name]}
            placeholder={onVisa ? ruleStrings.asOnVisa(formatDate(onVisa)) : undefined}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
            error={fieldState.error?.message}
          />
        )}
      />
    );
  }

  if (!isPro) {
    return (
      <Screen title={ruleStrings.title}>
        <StayOffer />
      </Screen>
    );
  }
  return (
    <Screen
      title={ruleStrings.title}
      footer={
        <Button
          label={strings.save}
          isBusy={save.isPending}
          onPress={handleSubmit((rule) => save.mutate(rule))}
        />
      }
    >
      <Text role="heading" variant="heading">
        {subject}
      </Text>
      <Section note={ruleStrings.limitNote} spaced>
        <ChoiceField {...kind} label={ruleStrings.kind} options={ruleStrings.kinds} />
        {countField(kind.value)}
        {kind.value === 'maxDays' && countField('windowDays')}
      </Section>
      <Section
        label={ruleStrings.validitySection}
        note={ruleStrings.validityNotes[visa ? 'visa' : 'visaFree']}
        spaced
      >
        {validityField('validFrom', visa?.validFrom ?? visa?.issueDate)}
        {validityField('validTo', visa?.expiryDate)}
      </Section>
      {stored && ruleStrings.limitInWords(stored) !== null && (
        <DeleteRow
          label={ruleStrings.remove}
          question={ruleStrings.removeTitle}
          consequences={ruleStrings.removeMessage(subject)}
          remove={(services) => removeStayRule(services, stored)}
          onRemoved={leave}
        />
      )}
    </Screen>
  );
}
