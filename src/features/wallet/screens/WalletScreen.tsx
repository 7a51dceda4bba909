import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasRoomForDocument } from '@/features/documents';
import { openPaywall } from '@/features/subscription';
import { FloatingButton, TabScreen, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { themedStyles } from '@/shared/theme';

import { AddSourceSheet } from '../components/AddSourceSheet';
import { DocumentList } from '../components/DocumentList';
import { EmptyWallet } from '../components/EmptyWallet';
import { DocumentDetail } from '../detail/DocumentDetail';
import { useWalletList } from '../hooks/useWalletList';
import { strings } from '../strings';

const SIDE_BY_SIDE_FROM = 740;

function openDocument(id: string): void {
  router.navigate(`/document/${id}`);
}

export function WalletScreen(): ReactNode {
  const styles = useStyles();
  const list = useWalletList();
  const hasRoom = useHasRoomForDocument();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [isAdding, setIsAdding] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = list.shown.find(({ document }) => document.id === chosenId) ?? list.shown.at(0);
  const beside = isWide ? chosen?.document : undefined;
  const isEmpty = list.all.length === 0;

  function add(): void {
    if (hasRoom) setIsAdding(true);
    else openPaywall('documents');
  }

  const tripCheck = (
    <TextButton
      icon={icons.suitcase}
      label={strings.tripCheck}
      onPress={() => router.navigate('/trip-check')}
    />
  );

  return (
    <View style={styles.panes}>
      <View style={isWide && !isEmpty ? styles.listPane : styles.pane}>
        <TabScreen title={strings.title} action={!isEmpty && tripCheck}>
          {isEmpty ? (
            <EmptyWallet onAdd={add} />
          ) : (
            <>
              <DocumentList
                list={list}
                selectedId={beside?.id}
                onOpen={isWide ? setChosenId : openDocument}
              />
              <FloatingButton label={strings.add} onPress={add} />
            </>
          )}
        </TabScreen>
      </View>
      {beside && <DocumentDetail key={beside.id} document={beside} onClose={null} />}
      {isAdding && <AddSourceSheet onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: {
    width: 380,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.divider,
  },
}));
