import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ImageViewer, SealedImage, Tappable } from '@/shared/components';
import { radius, size, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';

// A card's front and back. Any more would crowd Save out.
const MOST_THUMBNAILS = 2;

/** Thumbnails of the newest photos, to compare a field with however far down the form it is. */
export function PhotosAtHand(): ReactNode {
  const styles = useStyles();
  const names = useWatch<DocumentFormValues, 'images'>({ name: 'images' });
  const [viewed, setViewed] = useState<string | null>(null);

  return (
    <>
      {names.slice(-MOST_THUMBNAILS).map((name) => (
        <Tappable
          key={name}
          aria-label={strings.comparePhoto(names.indexOf(name) + 1)}
          onPress={() => setViewed(name)}
          style={styles.frame}
        >
          <SealedImage name={name} label="" contentFit="cover" style={styles.thumbnail} />
        </Tappable>
      ))}
      {viewed !== null && (
        <ImageViewer
          name={viewed}
          title={strings.photo(names.indexOf(viewed) + 1)}
          onClose={() => setViewed(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: 72,
    height: size.row,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  thumbnail: { flex: 1 },
}));
