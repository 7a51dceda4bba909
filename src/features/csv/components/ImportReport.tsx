import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Seal, SealLanding, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings, type Words } from '../strings';
import type { ImportPlan } from '../types';
import { PlanCounts } from './PlanCounts';
import { PlanRows } from './PlanRows';

interface ImportReportProps<Item> {
  words: Words;
  plan: ImportPlan<Item>;
  storedCount: number;
  draw(item: Item): ReactNode;
  onLeave(): void;
  children?: ReactNode;
}

export function ImportReport<Item>({
  words,
  plan,
  storedCount,
  draw,
  onLeave,
  children,
}: ImportReportProps<Item>): ReactNode {
  return (
    <Screen title={words.importTitle} footer={<Button label={words.leave} onPress={onLeave} />}>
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
          {words.imported(storedCount)}
        </Text>
      </View>
      <PlanCounts plan={plan} labels={strings.finished} />
      {children}
      <PlanRows plan={plan} labels={strings.finished} draw={draw} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { alignItems: 'center', gap: space.md, paddingTop: space.md },
});
