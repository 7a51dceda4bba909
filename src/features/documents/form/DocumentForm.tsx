import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { Notice, SaveFooter, Screen } from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';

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
import { PhotosAtHand } from './PhotosAtHand';
import { PhotosSection } from './PhotosSection';
import { VisaSection } from './VisaSection';
import { FIELD_LABELS } from '../utils/labels';

interface DocumentFormProps {
  title: string;
  initial: DocumentInput;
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
  notice,
  startsUnsaved = false,
  save,
  onSaved,
}: DocumentFormProps): ReactNode {
  const form = useForm<DocumentFormValues>({
    resolver: zodResolver(documentFormSchema),
    defaultValues: toFormValues(initial),
  });
  const markSaved = useLeaveGuard(form.formState.isDirty || startsUnsaved);
  const saving = useWrite(save, {
    onSuccess(document) {
      if (!document) return;
      markSaved();
      onSaved(document);
    },
  });

  const footer = (
    <SaveFooter
      labels={LABELS}
      onSave={form.handleSubmit((values) => saving.mutate(fromFormValues(values)))}
    >
      <PhotosAtHand />
    </SaveFooter>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        {notice !== undefined && <Notice message={notice} />}
        <MarksNotice />
        <PhotosSection />
        <DocumentSection />
        <VisaSection />
        <HolderSection />
        <ExtraSection />
      </Screen>
    </FormProvider>
  );
}
