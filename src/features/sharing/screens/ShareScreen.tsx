import { type ReactNode, useEffect, useState } from 'react';

import {
  documentStatus,
  FIELD_LABELS,
  isActive,
  RouteDocument,
  type TravelDocument,
} from '@/features/documents';
import { NeedsProError } from '@/features/subscription';
import { describeError } from '@/lib/errors';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Button, ChecksField, ChoiceField, Notice, Screen, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { LinkList } from '../components/LinkList';
import { LinkSheet } from '../components/LinkSheet';
import { RecipientPreview } from '../components/RecipientPreview';
import type { ShareableField, ShareDurationHours } from '../contract';
import { createLink } from '../services/createLink';
import { strings } from '../strings';
import type { ShareLink } from '../types';
import { DEFAULT_FIELDS, filledFields } from '../utils/sharedFields';

function Share({ document }: { document: TravelDocument }): ReactNode {
  const { network } = useServices();
  const canBeShared = isActive(documentStatus(document.expiryDate, useToday()));
  const [fields, setFields] = useState(filledFields(document, DEFAULT_FIELDS));
  const [hours, setHours] = useState<ShareDurationHours>(24);
  const [openLink, setOpenLink] = useState<ShareLink | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const creating = useWrite(createLink, {
    onSuccess: setOpenLink,
    onError: (error) => setFailure(error instanceof NeedsProError ? null : describeError(error)),
  });

  useEffect(() => network.onReconnect(() => setFailure(null)), [network]);

  function create(): void {
    setFailure(null);
    creating.mutate({ document, fields, hours });
  }

  const footer = canBeShared && (
    <>
      {failure !== null && <Notice tone="expired" message={failure} />}
      <Button
        label={failure === null ? strings.create : strings.tryAgain}
        isBusy={creating.isPending}
        disabled={fields.length === 0}
        onPress={create}
      />
    </>
  );

  return (
    <Screen title={strings.title} footer={footer}>
      <Text tone="textSecondary">{strings.intro}</Text>
      <LinkList documentId={document.id} onOpen={setOpenLink} />
      {canBeShared ? (
        <>
          <ChecksField<ShareableField>
            label={strings.fields}
            options={Object.fromEntries(
              filledFields(document).map((field) => [field, FIELD_LABELS[field]]),
            )}
            value={fields}
            onChange={setFields}
            error={fields.length === 0 ? strings.pickOne : undefined}
          />
          <ChoiceField<`${ShareDurationHours}`>
            label={strings.duration}
            options={strings.durations}
            value={`${hours}`}
            onChange={(chosen) => setHours(Number(chosen) as ShareDurationHours)}
          />
          {fields.length > 0 && <RecipientPreview document={document} fields={fields} />}
        </>
      ) : (
        <Notice message={strings.notActive} />
      )}
      {openLink && <LinkSheet link={openLink} onClose={() => setOpenLink(null)} />}
    </Screen>
  );
}

export function ShareScreen(): ReactNode {
  return <RouteDocument>{(document) => <Share document={document} />}</RouteDocument>;
}
