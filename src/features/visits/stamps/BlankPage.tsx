import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Seal } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import { PassportPage } from './PassportPage';

export function BlankPage(): ReactNode {
  return (
    <PassportPage>
      <View style={styles.margins}>
        <EmptyState
          art={<Seal {...strings.firstStamp} tone="outline" size={112} icon={icons.suitcase} />}
          title={strings.noVisitsTitle}
          message={strings.noVisitsMessage}
        />
      </View>
    </PassportPage>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg },
});
