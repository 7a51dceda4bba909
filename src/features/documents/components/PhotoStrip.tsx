import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { FileViewer } from '@/features/attachments';
import { photoFile } from '@/features/attachments/headless';
import { IconButton, SealedImage, Tappable } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, size, space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';

interface PhotoStripProps {
  /** Sealed files' names. */
  names: string[];
  onRemove?(name: string): void;
}

/** A document's photos side by side. A tap opens one to zoom. */
export function PhotoStrip({ names, onRemove }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  const [viewed, setViewed] = useState<string | null>(null);
  if (names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {names.map((name, index) => (
        <View key={name} style={[styles.frame, names.length === 1 && styles.onlyFrame]}>
          <Tappable aria-label={strings.photo(index + 1)} onPress={() => setViewed(name)}>
            <SealedImage name={name} label="" contentFit="contain" style={styles.photo} />
          </Tappable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                icon={icons.trash}
                label={strings.removePhoto(index + 1)}
                size={18}
                onPress={() => onRemove(name)}
              />
            </View>
          )}
        </View>
      ))}
      {viewed !== null && (
        <FileViewer
          file={photoFile(viewed, names.indexOf(viewed))}
          onClose={() => setViewed(null)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -size.gutter },
  photos: { flexGrow: 1, gap: space.sm, paddingHorizontal: size.gutter },
  frame: { width: 250, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.well },
  onlyFrame: { flexGrow: 1 },
  photo: { height: 190 },
  remove: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
