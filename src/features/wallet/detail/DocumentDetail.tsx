import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SendCopyRow } from '@/features/attachments';
import { photoFile } from '@/features/attachments/headless';
import { ChipDifferencesNotice, ChipRow } from '@/features/chip';
import {
  DocumentFilesSection,
  DocumentReadOnlyNotice,
  PhotoStrip,
  type TravelDocument,
  useDocumentLife,
  useIsDocumentReadOnly,
} from '@/features/documents';
import { DocumentPlansSection } from '@/features/plans';
import { FirstStep } from '@/features/protection';
import { DocumentRemindersSection } from '@/features/reminders';
import { LostRow, ReplacedRow, ReplacementNotices } from '@/features/replacement';
import { ShareRow } from '@/features/sharing';
import { openPaywall } from '@/features/subscription';
import { VerifiedCardRow } from '@/features/verified-cards';
import { DocumentVisitsSection, TenYearRuleNotice } from '@/features/visits';
import { BelowTheFold, Notice, Screen, Section, TextButton } from '@/shared/components';

import { strings } from '../strings';
import { DeleteDocumentRow } from './DeleteDocumentRow';
import { DetailFields } from './DetailFields';
import { DetailHero } from './DetailHero';
import { useDetailTitle } from './useDetailTitle';

interface DocumentDetailProps {
  document: TravelDocument;
  /** Null beside the list, where there is nothing to go back to. */
  onClose: (() => void) | null;
}

export function DocumentDetail({ document, onClose }: DocumentDetailProps): ReactNode {
  const title = useDetailTitle(document);
  const isReadOnly = useIsDocumentReadOnly(document.id);
  const { isInUse } = useDocumentLife(document);
  // A lost passport's chip cannot be read, but an earlier read is still there to see.
  const hasChipRows = document.type === 'passport' && (!document.lostOn || document.nfcVerified);

  function edit(): void {
    if (isReadOnly) openPaywall('readOnly');
    else router.navigate(`/document/${document.id}/edit`);
  }

  return (
    <Screen
      title={title}
      onBack={onClose}
      action={<TextButton label={strings.edit} onPress={edit} />}
    >
      <DetailHero document={document} />
      <ChipDifferencesNotice document={document} />
      <DocumentReadOnlyNotice documentId={document.id} />
      {document.needsReview && (
        <Notice tone="expiring" title={strings.needsReview} message={strings.needsReviewMessage}>
          <TextButton label={strings.reviewNow} onPress={edit} />
        </Notice>
      )}
      <ReplacementNotices document={document} />
      <TenYearRuleNotice document={document} />
      {isInUse && <FirstStep />}
      <DocumentRemindersSection document={document} />
      <DetailFields document={document} />
      <BelowTheFold>
        {document.images.length > 0 && (
          <Section label={strings.photos} spaced>
            <PhotoStrip names={document.images} />
          </Section>
        )}
        <DocumentFilesSection document={document} />
        <DocumentVisitsSection document={document} />
        <DocumentPlansSection document={document} />
        <Section label={strings.actions}>
          {hasChipRows && <ChipRow document={document} />}
          {hasChipRows && <VerifiedCardRow document={document} />}
          <SendCopyRow files={[...document.images.map(photoFile), ...document.attachments]} />
          <ShareRow document={document} />
          <ReplacedRow document={document} />
          <LostRow document={document} />
          <DeleteDocumentRow document={document} onDeleted={() => onClose?.()} />
        </Section>
      </BelowTheFold>
    </Screen>
  );
}
