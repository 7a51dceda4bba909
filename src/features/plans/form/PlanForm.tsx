import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { SaveFooter, Screen, Section, TextField } from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';

import { AttachmentsSection } from '../components/AttachmentsSection';
import { planInputSchema } from '../schema';
import { addPlan, editPlan } from '../services/planStorage';
import { strings } from '../strings';
import type { PlanInput } from '../types';
import { DateFields } from './DateFields';
import { StepsField } from './StepsField';
import { SubjectFields } from './SubjectFields';
import { usePlanField } from './usePlanField';

function NotesField(): ReactNode {
  return <TextField label={strings.fields.notes} multiline {...usePlanField('notes')} />;
}

function AttachmentsField(): ReactNode {
  const { value, onChange } = usePlanField('attachments');
  return (
    <AttachmentsSection
      attachments={value}
      onAdd={(added) => onChange([...value, added])}
      onRemove={(removed) => onChange(value.filter(({ id }) => id !== removed.id))}
    />
  );
}

interface PlanFormProps {
  /** Null for a new plan. */
  planId: string | null;
  initial: PlanInput;
  onSaved(planId: string): void;
}

export function PlanForm({ planId, initial, onSaved }: PlanFormProps): ReactNode {
  const form = useForm<PlanInput>({
    resolver: zodResolver(planInputSchema),
    defaultValues: initial,
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);

  async function save(services: Services, input: PlanInput): Promise<string> {
    if (planId === null) return (await addPlan(services, input)).id;
    await editPlan(services, planId, input);
    return planId;
  }

  const saving = useWrite(save, {
    onSuccess(id) {
      markSaved();
      onSaved(id);
    },
  });

  const footer = (
    <SaveFooter
      labels={strings.fields}
      onSave={form.handleSubmit((input) => saving.mutate(input))}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen title={planId === null ? strings.newPlan : strings.editPlan} footer={footer}>
        <Section spaced>
          <SubjectFields savedKind={planId === null ? null : initial.kind} />
          <DateFields />
        </Section>
        <StepsField />
        <NotesField />
        <AttachmentsField />
      </Screen>
    </FormProvider>
  );
}
