import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { editDocument, FIELD_LABELS, formatField, type TravelDocument } from '@/features/documents';
import { openPaywall, useIsPro } from '@/features/subscription';
import type { IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  DateField,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  TextButton,
} from '@/shared/components';
import { useFormField, useLeaveGuard, useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { dateSchema } from '@/shared/schemas';

import { strings } from '../strings';
import { StepHeading } from './StepHeading';
import { partialBirthDate } from '../utils/chipAccess';

const DATE_FIELDS = ['birthDate', 'expiryDate'] as const;
const ACCESS_FIELDS = ['number', ...DATE_FIELDS] as const;

type Dates = Partial<Record<string, IsoDate>>;

/** Null for a date that is still to be added. */
function shownValue(
  document: TravelDocument,
  field: (typeof ACCESS_FIELDS)[number],
): string | null {
  if (field === 'birthDate' && partialBirthDate(document)) return strings.partialBirthDate;
  const value = document[field];
  return value === null ? null : formatField(field, value);
}

interface DetailsStepProps {
  document: TravelDocument;
  onContinue(): void;
}

/** Shows what will open the chip, and adds to the record any date that it lacks. */
export function DetailsStep({ document, onContinue }: DetailsStepProps): ReactNode {
  const isPro = useIsPro();
  const today = useToday();
  const { id, issueDate } = document;
  const known = ACCESS_FIELDS.filter((field) => shownValue(document, field) !== null);
  const missing = DATE_FIELDS.filter((field) => shownValue(document, field) === null);
  const isComplete = missing.length === 0;

  const schema: z.ZodType<Dates, Dates> = z.object(
    Object.fromEntries(missing.map((field) => [field, dateSchema])),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { birthDate: undefined, expiryDate: undefined },
  });
  const dateFields = {
    birthDate: { ...useFormField(control, 'birthDate'), maxDate: issueDate ?? today },
    expiryDate: { ...useFormField(control, 'expiryDate'), minDate: issueDate ?? undefined },
  };
  useLeaveGuard(formState.isDirty && !isComplete);
  const save = useWrite((services, dates: Dates) => editDocument(services, id, dates), {
    onSuccess: onContinue,
  });

  return (
    <Screen
      title={strings.title}
      footer={
        <Button
          label={isComplete ? strings.continue : strings.saveAndContinue}
          isBusy={save.isPending}
          onPress={isComplete ? onContinue : handleSubmit((dates) => save.mutate(dates))}
        />
      }
    >
      <StepHeading
        step={1}
        title={strings.detailsTitle}
        message={isComplete ? strings.detailsMessage : strings.missingMessage}
      />
      <Section>
        {known.map((field) => (
          <Row
            key={field}
            title={FIELD_LABELS[field]}
            tone="textSecondary"
            trailing={
              <Text strong mono={field === 'number'} style={styles.value}>
                {shownValue(document, field)}
              </Text>
            }
          />
        ))}
        <TextButton
          label={strings.editDetails}
          icon={icons.edit}
          onPress={() => router.push(`/document/${id}/edit`)}
        />
      </Section>
      {missing.map((field) => (
        <DateField
          key={field}
          {...dateFields[field]}
          label={FIELD_LABELS[field]}
          value={dateFields[field].value ?? null}
        />
      ))}
      {!isPro && (
        <Notice message={strings.freeSavesNothing}>
          <TextButton label={strings.seePro} onPress={() => openPaywall('keepChipRead')} />
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '60%' },
});
