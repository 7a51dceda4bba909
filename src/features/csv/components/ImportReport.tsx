import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectProfile } from '@/features/profiles';
import { Button, Screen, Seal, SealLanding, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { ImportPlan } from '../types';
import { PlanCounts } from './PlanCounts';
import { PlanNotices } from './PlanNotices';
import { PlanRows } from './PlanRows';
import { documentsToStore } from '../utils/planImport';

function openWallet(): void {
  // The new documents may belong to anyone.
  selectProfile(null);
  router.dismissTo('/');
}

export function ImportReport({ plan }: { plan: ImportPlan }): ReactNode {
  return (
    <Screen
      title={strings.importTitle}
      footer={<Button label={strings.toWallet} onPress={openWallet} />}
    >
      <View style={styles.lead}>
        <SealLanding>
          <Seal
            tone="valid"
            size={112}
            top={strings.sealTop}
            bottom={strings.sealImported}
            icon={icons.check}
          />
        </SealLanding>
        <Text role="heading" variant="heading" centered>
          {strings.imported(documentsToStore(plan).length)}
        </Text>
      </View>
      <PlanCounts plan={plan} labels={strings.finished} />
      <PlanNotices plan={plan} />
      <PlanRows plan={plan} labels={strings.finished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { alignItems: 'center', gap: space.md, paddingTop: space.md },
});
