import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasRoomForDocument } from '@/features/documents';
import { openPaywall } from '@/features/subscription';
import { FloatingButton, TabScreen, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space, themedStyles } from '@/shared/theme';

import { AddSourceSheet } from '../components/AddSourceSheet';
import { DocumentList } from '../components/DocumentList';
import { EmptyWallet } from '../components/EmptyWallet';
import { DocumentDetail } from '../detail/DocumentDetail';
import { useWalletList } from '../hooks/useWalletList';
import { AllNoticesButton } from '../notices/AllNoticesButton';
import { NoticesSheet } from '../notices/NoticesSheet';
import { useNotices } from '../notices/useNotices';
import { strings } from '../strings';

const SIDE_BY_SIDE_FROM = 740;

export function WalletScreen(): ReactNode {
  const styles = useStyles();
  const list = useWalletList();
  const hasRoom = useHasRoomForDocument();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [sheet, setSheet] = useState<'add' | 'notices' | null>(null);
  const beside = isWide ? list.chosen?.document : undefined;
  const isEmpty = list.all.length === 0;

  const { choose } = list;
  const open = useCallback(
    (id: string) => {
      setSheet(null);
      if (isWide) choose(id);
      else router.navigate(`/document/${id}`);
    },
    [isWide, choose],
  );

  function openFromNotice(id: string): void {
    // Only a document that the list shows can be chosen in it.
    if (list.shown.some(({ document }) => document.id === id)) open(id);
    else router.navigate(`/document/${id}`);
  }
  const notices = useNotices({ hasDocuments: !isEmpty, onOpen: openFromNotice });

  function add(): void {
    if (hasRoom) setSheet('add');
    else openPaywall('documents');
  }

  const actions = (
    <View style={styles.actions}>
      <AllNoticesButton notices={notices} onPress={() => setSheet('notices')} />
      {!isEmpty && (
        <TextButton
          icon={icons.suitcase}
          label={strings.tripCheck}
          onPress={() => router.navigate('/trip-check')}
        />
      )}
    </View>
  );
  const fillInForm = (
    <TextButton
      icon={icons.copy}
      label={strings.fillInForm}
      onPress={() => router.navigate('/forms')}
    />
  );

  return (
    <View style={styles.panes}>
      <View style={isWide && !isEmpty ? styles.listPane : styles.pane}>
        <TabScreen title={strings.title} action={actions}>
          {isEmpty ? (
            <EmptyWallet notice={notices.first} onAdd={add} />
          ) : (
            <>
              <DocumentList list={list} notices={notices} selectedId={beside?.id} onOpen={open} />
              <FloatingButton label={strings.add} onPress={add} beside={fillInForm} />
            </>
          )}
        </TabScreen>
      </View>
      {beside && <DocumentDetail key={beside.id} document={beside} onClose={null} />}
      {sheet === 'add' && <AddSourceSheet onClose={() => setSheet(null)} />}
      {sheet === 'notices' && <NoticesSheet notices={notices} onClose={() => setSheet(null)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  actions: { flexDirection: 'row', gap: space.sm },
  pane: { flex: 1 },
  listPane: {
    width: 380,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.divider,
  },
}));
