import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FileViewer } from '@/features/attachments';
import { isPicture, isViewable, type NamedFile, photoFile } from '@/features/attachments/headless';
import { Icon, SealedImage, Tappable } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, size, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';

// A card's front and back. Any more would crowd Save out.
const MOST_THUMBNAILS = 2;

/** The newest photos and files, to compare a field with however far down the form it is. */
export function OriginalsAtHand(): ReactNode {
  const styles = useStyles();
  const images = useWatch<DocumentFormValues, 'images'>({ name: 'images' });
  const attachments = useWatch<DocumentFormValues, 'attachments'>({ name: 'attachments' });
  const [viewed, setViewed] = useState<NamedFile | null>(null);
  const originals = [
    ...images
      .map(photoFile)
      .map((file, index) => ({ file, label: strings.comparePhoto(index + 1) })),
    ...attachments
      .filter(isViewable)
      .map((file) => ({ file, label: strings.compareFile(file.name) })),
  ];

  return (
    <>
      {originals.slice(-MOST_THUMBNAILS).map(({ file, label }) => (
        <Tappable
          key={file.path}
          aria-label={label}
          onPress={() => setViewed(file)}
          style={styles.frame}
        >
          {isPicture(file) ? (
            <SealedImage name={file.path} label="" contentFit="cover" style={styles.thumbnail} />
          ) : (
            <Icon icon={icons.page} />
          )}
        </Tappable>
      ))}
      {viewed && <FileViewer file={viewed} onClose={() => setViewed(null)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: 72,
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  thumbnail: { flex: 1, alignSelf: 'stretch' },
}));
