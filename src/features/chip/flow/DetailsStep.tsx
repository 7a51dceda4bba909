import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { editDocument, FIELD_LABELS, formatField, type TravelDocument } from '@/features/documents';
import { openPaywall, useIsPro } from '@/features/subscription';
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
import { useLeaveGuard, useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { dateSchema } from '@/shared/schemas';

import { strings } from '../strings';
import { StepHeading } from './StepHeading';

const datesSchema = z.object({ birthDate: dateSchema, expiryDate: dateSchema });
type Dates = z.infer<typeof datesSchema>;

const DATE_FIELDS = datesSchema.keyof().options;

interface DetailsStepProps {
  document: TravelDocument;
  onContinue(): void;
}

/** Shows what will open the chip, and adds to the record any date that it lacks. */
export function DetailsStep({ document, onContinue }: DetailsStepProps): ReactNode {
  const isPro = useIsPro();
  const today = useToday();
  const { id, birthDate, expiryDate, issueDate } = document;
  const known = (['number', ...DATE_FIELDS] as const).filter((field) => document[field] !== null);
  const missing = DATE_FIELDS.filter((field) => document[field] === null);
  const isComplete = missing.length === 0;
  const limits = {
    birthDate: { maxDate: issueDate ?? today },
    expiryDate: { minDate: issueDate ?? undefined },
  };

  const { control, handleSubmit, formState } = useForm<Partial<Dates>, unknown, Dates>({
    resolver: zodResolver(datesSchema.partial().pipe(datesSchema)),
    values: { birthDate: birthDate ?? undefined, expiryDate: expiryDate ?? undefined },
  });
  useLeaveGuard(formState.isDirty);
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
                {formatField(field, String(document[field]))}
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
      {missing.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              {...limits[name]}
              label={FIELD_LABELS[name]}
              value={field.value ?? null}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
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
