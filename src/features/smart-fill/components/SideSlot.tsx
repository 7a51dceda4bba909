import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CardArt } from '@/features/capture';
import { IconButton, SealedImage, Section, Tappable } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles, useColors } from '@/shared/theme';

import type { SideState } from '../hooks/useCardSides';
import { isBlank, type SideName } from '../services/readSide';
import { strings } from '../strings';

interface SideSlotProps {
  name: SideName;
  state: SideState;
  disabled: boolean;
  onAdd(): void;
  onRemove(): void;
}

/** One side of the card: a sketch of it until there is a photo. */
export function SideSlot({ name, state, disabled, onAdd, onRemove }: SideSlotProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = strings[name];
  const gaveNothing = typeof state === 'object' && isBlank(state);

  return (
    <Section label={words.label} note={gaveNothing ? strings.blankPhoto : undefined}>
      {state === 'empty' && (
        <Tappable
          aria-label={words.add}
          disabled={disabled}
          onPress={() => onAdd()}
          style={[styles.slot, styles.empty]}
        >
          <CardArt face={name} width={150} />
        </Tappable>
      )}
      {state === 'reading' && (
        <View style={[styles.slot, styles.filled]}>
          <ActivityIndicator
            accessible
            accessibilityLabel={strings.readingPhoto}
            color={colors.outline}
          />
        </View>
      )}
      {typeof state === 'object' && (
        <View style={[styles.slot, styles.filled]}>
          <SealedImage
            name={state.image}
            label={words.photo}
            contentFit="contain"
            style={styles.photo}
          />
          <View style={styles.remove}>
            <IconButton
              icon={icons.trash}
              label={words.remove}
              size={18}
              disabled={disabled}
              onPress={onRemove}
            />
          </View>
        </View>
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderRadius: radius.md,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  filled: { overflow: 'hidden', backgroundColor: colors.well },
  photo: { width: '100%', height: '100%' },
  remove: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
