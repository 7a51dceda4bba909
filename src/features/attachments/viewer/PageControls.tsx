import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, OptionRow, Sheet, TextButton } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { strings } from '../strings';

interface PageControlsProps {
  indexes: number[];
  current: number;
  onGoTo(index: number): void;
}

export function PageControls({ indexes, current, onGoTo }: PageControlsProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const position = strings.pageOf(current + 1, indexes.length);
  useAnnouncement(position);

  function choose(index: number): void {
    setIsChoosing(false);
    onGoTo(index);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={icons.back}
        label={strings.previousPage}
        size={20}
        disabled={current === 0}
        repeats
        onPress={() => onGoTo(current - 1)}
      />
      <TextButton label={position} onPress={() => setIsChoosing(true)} />
      <IconButton
        icon={icons.forward}
        label={strings.nextPage}
        disabled={current === indexes.length - 1}
        repeats
        onPress={() => onGoTo(current + 1)}
      />
      {isChoosing && (
        <Sheet title={strings.goToPage} holdsList onClose={() => setIsChoosing(false)}>
          <FlashList
            data={indexes}
            initialScrollIndex={current}
            renderItem={({ item: index }) => (
              <OptionRow
                title={strings.page(index + 1)}
                isSelected={index === current}
                onPress={() => choose(index)}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
});
