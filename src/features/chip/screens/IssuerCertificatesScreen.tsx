import type { ReactNode } from 'react';

import { useAction, useWrite } from '@/lib/queries';
import {
  Button,
  EmptyState,
  Loaded,
  Notice,
  Screen,
  Seal,
  Sheet,
  showToast,
} from '@/shared/components';
import { icons } from '@/shared/icons';

import { ImportedListSections } from '../components/ImportedListSections';
import { MasterListFacts } from '../components/MasterListFacts';
import { useMasterList } from '../hooks/useMasterList';
import { importMasterList, pickMasterList, summariseList } from '../services/issuerCertificates';
import { strings } from '../strings';

const words = strings.certificates;

function NoList(): ReactNode {
  return (
    <EmptyState
      art={<Seal {...words.seal} tone="verified" size={132} icon={icons.globe} />}
      title={words.emptyTitle}
      message={words.emptyMessage}
    />
  );
}

export function IssuerCertificatesScreen(): ReactNode {
  const imported = useMasterList();
  const hasList = Boolean(imported.data);
  const pick = useAction(pickMasterList);
  const picked = pick.data;
  const trust = useWrite(importMasterList, {
    onSuccess() {
      pick.reset();
      showToast(words.imported);
    },
  });

  return (
    <Screen
      title={words.title}
      footer={
        <Button
          label={hasList ? words.pickAnother : words.pick}
          variant={hasList ? 'outline' : 'primary'}
          isBusy={pick.isPending}
          onPress={pick.mutate}
        />
      }
    >
      <Loaded query={imported}>
        {(list) => (list ? <ImportedListSections list={list} /> : <NoList />)}
      </Loaded>
      {picked && (
        <Sheet title={words.askTitle} onClose={pick.reset}>
          <MasterListFacts list={summariseList(picked)} />
          {hasList && <Notice message={words.replaces} />}
          <Button
            label={words.trust}
            isBusy={trust.isPending}
            onPress={() => trust.mutate(picked)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
