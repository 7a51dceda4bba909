import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { losesVerification, TYPE_LABELS, useDocuments } from '@/features/documents';
import { selectProfile, useCurrentProfile, useProfiles } from '@/features/profiles';
import { useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { ChoiceField, CountryField, Notice, SwitchRow } from '@/shared/components';

import type { OpenFile } from '../hooks/useCsvFile';
import { importDocuments } from '../services/csvStorage';
import { documentWords, strings } from '../strings';
import type { DocumentRow, PlannedDocument } from '../types';
import { Importing } from './Importing';
import { ImportPreview } from './ImportPreview';
import { ImportReport } from './ImportReport';
import { PlannedDocumentRow } from './PlannedDocumentRow';
import { TierNotices } from './TierNotices';
import { DOCUMENT_LAYOUT, type DocumentColumn } from '../utils/documentLayout';
import { findDocumentType } from '../utils/documentTypes';
import { documentsToStore, planDocuments } from '../utils/planDocuments';

type DocumentsFile = OpenFile<DocumentColumn, DocumentRow>;

function openWallet(): void {
  // The new documents may belong to anyone.
  selectProfile(null);
  router.dismissTo('/');
}

function draw(planned: PlannedDocument): ReactNode {
  return <PlannedDocumentRow {...planned} />;
}

function SameForAllFields({ file, choose }: DocumentsFile): ReactNode {
  const { positions, sameForAll } = file;
  return (
    <>
      {!positions.has('type') && (
        <ChoiceField
          label={strings.allOfType}
          options={TYPE_LABELS}
          value={findDocumentType(sameForAll.type ?? '') ?? null}
          onChange={(type) => choose({ sameForAll: { type } })}
        />
      )}
      {!positions.has('issuingCountry') && (
        <CountryField
          label={strings.allOfCountry}
          value={sameForAll.issuingCountry ?? ''}
          onChange={(issuingCountry) => choose({ sameForAll: { issuingCountry } })}
        />
      )}
    </>
  );
}

/** The preview follows the wallet, so rows past the cap come in once Pro is bought. */
export function DocumentsImport(source: DocumentsFile): ReactNode {
  const { file } = source;
  const services = useServices();
  const documents = useDocuments();
  const profiles = useProfiles();
  const isPro = useIsPro();
  const fallbackProfileId = useCurrentProfile().id;
  const [updatesExisting, setUpdatesExisting] = useState(true);
  const { mutate: store, isPending, data: report } = useWrite(importDocuments);

  const request = useMemo(
    () => ({ contents: file, updatesExisting, fallbackProfileId }),
    [file, updatesExisting, fallbackProfileId],
  );
  // Not once storing begins: the wallet fills with the file's own rows, and all would look repeated.
  const hasBegun = isPending || report !== undefined;
  const plan = useMemo(
    () => (hasBegun ? null : planDocuments(services, { documents, profiles, isPro }, request)),
    [hasBegun, services, documents, profiles, isPro, request],
  );

  if (report) {
    return (
      <ImportReport
        words={documentWords}
        plan={report}
        storedCount={documentsToStore(report).length}
        draw={draw}
        onLeave={openWallet}
      >
        <TierNotices plan={report} />
      </ImportReport>
    );
  }
  if (!plan) return <Importing words={documentWords} fileName={file.name} />;

  const unverified = plan.updated.filter(
    ({ before, document }) => before && losesVerification(before, document),
  );
  return (
    <ImportPreview
      {...source}
      words={documentWords}
      layout={DOCUMENT_LAYOUT}
      plan={plan}
      draw={draw}
      onImport={() => store(request)}
      sameForAllFields={<SameForAllFields {...source} />}
    >
      {plan.differingDuplicates > 0 && (
        <SwitchRow
          title={strings.updateExisting}
          subtitle={strings.duplicates(plan.differingDuplicates)}
          value={updatesExisting}
          onChange={setUpdatesExisting}
        />
      )}
      {unverified.length > 0 && (
        <Notice tone="expiring" message={strings.verificationWarning(unverified.length)} />
      )}
      <TierNotices plan={plan} />
    </ImportPreview>
  );
}
