import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { Notice, SaveFooter, Screen } from '@/shared/components';
import { useLeaveGuard, useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { DocumentInput, TravelDocument } from '../types';
import { DocumentSection } from './DocumentSection';
import { ExtraSection } from './ExtraSection';
import {
  documentFormSchema,
  type DocumentFormValues,
  fromFormValues,
  toFormValues,
} from './formValues';
import { HolderSection } from './HolderSection';
import { MarksNotice } from './MarksNotice';
import { NearMissNotice } from './NearMissNotice';
import { OriginalsAtHand } from './OriginalsAtHand';
import { PhotosAndFilesSection } from './PhotosAndFilesSection';
import { useLateValues } from './useLateValues';
import { VisaSection } from './VisaSection';
import { FIELD_LABELS } from '../utils/labels';

interface DocumentFormProps {
  title: string;
  initial: DocumentInput;
  /** The document that is being edited, if it is not a new one. */
  stored?: TravelDocument;
  later?: Promise<Partial<DocumentInput>>;
  notice?: string;
  /** True where the initial values are worth keeping too, as a scan's are. */
  startsUnsaved?: boolean;
  /** Gives null when the user thought better of it. */
  save(services: Services, input: DocumentInput): Promise<TravelDocument | null>;
  onSaved(document: TravelDocument): void;
}

const LABELS = { ...FIELD_LABELS, extra: strings.sections.extra };

export function DocumentForm({
  title,
  initial,
  stored,
  later,
  notice,
  startsUnsaved = false,
  save,
  onSaved,
}: DocumentFormProps): ReactNode {
  const form = useForm<DocumentFormValues>({
    resolver: zodResolver(documentFormSchema(useToday())),
    defaultValues: toFormValues(initial),
  });
  useLateValues(form, later);
  const markSaved = useLeaveGuard(form.formState.isDirty || startsUnsaved);
  const saving = useWrite(save, {
    onSuccess(document) {
      if (!document) return;
      markSaved();
      onSaved(document);
    },
  });

  // Beside what was just typed, or else where it is seen without scrolling.
  const isTyped = initial.source === 'manual';
  const footer = (
    <SaveFooter
      labels={LABELS}
      onSave={form.handleSubmit((values) => saving.mutate(fromFormValues(values)))}
    >
      <OriginalsAtHand />
    </SaveFooter>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        {notice !== undefined && <Notice message={notice} />}
        <MarksNotice />
        {!isTyped && <NearMissNotice />}
        <PhotosAndFilesSection />
        <DocumentSection />
        <HolderSection stored={stored} afterBirthDate={isTyped && <NearMissNotice />} />
        <VisaSection stored={stored} />
        <ExtraSection />
      </Screen>
    </FormProvider>
  );
}
