import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { TravelDocument } from '@/features/documents';
import { formatDate, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  DeleteRow,
  Screen,
  Section,
  TextField,
} from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';

import { stayRuleSchema } from '../schema';
import { deleteStayRule, saveStayRule } from '../services/stayRuleStorage';
import { stayStrings, strings } from '../strings';
import type { RollingLimit, TravelLog, Validity } from '../types';
import { SCHENGEN_LIMIT } from '../utils/stayUsage';
import { effectiveRule, ownRule } from '../utils/visas';

export function StayRuleForm({ visa, log }: { visa: TravelDocument; log: TravelLog }): ReactNode {
  const stored = ownRule(visa, log);
  const limit = effectiveRule(visa, log);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(stayRuleSchema),
    defaultValues: {
      maxDays: String(limit?.maxDays ?? ''),
      windowDays: String(limit?.windowDays ?? ''),
      validFrom: stored?.validFrom ?? null,
      validTo: stored?.validTo ?? null,
    },
  });
  const [maxDays, windowDays] = useWatch({ control, name: ['maxDays', 'windowDays'] }).map(Number);
  const markSaved = useLeaveGuard(formState.isDirty);
  const save = useWrite(saveStayRule, { onSuccess: leave });

  function leave(): void {
    markSaved();
    goBack();
  }

  function fillInPreset(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('maxDays', String(SCHENGEN_LIMIT.maxDays), options);
    setValue('windowDays', String(SCHENGEN_LIMIT.windowDays), options);
  }

  function dayCountField(name: keyof RollingLimit): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: 'windowDays' }}
        render={({ field, fieldState }) => (
          <TextField
            label={stayStrings[name]}
            value={String(field.value)}
            onChange={field.onChange}
            error={fieldState.error?.message}
            inputMode="numeric"
          />
        )}
      />
    );
  }

  function validityField(name: keyof Validity, onVisa: IsoDate | null): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: 'validTo' }}
        render={({ field, fieldState }) => (
          <DateField
            label={stayStrings[name]}
            placeholder={onVisa ? stayStrings.asOnVisa(formatDate(onVisa)) : undefined}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
            error={fieldState.error?.message}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={stayStrings.rule}
      footer={
        <Button
          label={strings.save}
          isBusy={save.isPending}
          onPress={handleSubmit((rule) => save.mutate({ ...rule, documentId: visa.id }))}
        />
      }
    >
      <Section label={stayStrings.limitSection} note={stayStrings.limitNote} spaced>
        <ChipGroup>
          <Chip
            label={stayStrings.schengenPreset}
            role="radio"
            isSelected={
              maxDays === SCHENGEN_LIMIT.maxDays && windowDays === SCHENGEN_LIMIT.windowDays
            }
            onPress={fillInPreset}
          />
        </ChipGroup>
        {dayCountField('maxDays')}
        {dayCountField('windowDays')}
      </Section>
      <Section label={stayStrings.validitySection} note={stayStrings.validityNote} spaced>
        {validityField('validFrom', visa.issueDate)}
        {validityField('validTo', visa.expiryDate)}
      </Section>
      {stored && (
        <DeleteRow
          label={stayStrings.removeRule}
          question={stayStrings.removeTitle}
          consequences={stayStrings.removeMessage}
          remove={(services) => deleteStayRule(services, visa.id)}
          onRemoved={leave}
        />
      )}
    </Screen>
  );
}
