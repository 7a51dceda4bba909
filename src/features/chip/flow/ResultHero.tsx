import { toBase64 } from '@exodus/bytes/base64.js';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { holderName } from '@/features/documents';
import { formatInstant } from '@/lib/dates';
import { Icon, PrivateImage, Seal, SealedImage, SealLanding, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import type { ChipFacts } from '../types';

/** The shape of a passport photo, 35 by 45. */
const PHOTO_SIZE = { width: 154, height: 198 };

interface PhotoProps {
  /** From the read that has just ended. It comes before the kept one. */
  portrait?: Uint8Array | null;
  keptPhotoPath: string | null;
}

interface ResultHeroProps extends PhotoProps {
  facts: ChipFacts;
  /** The seal of a read that has just ended lands on the page. */
  isNew: boolean;
}

function Photo({ portrait, keptPhotoPath }: PhotoProps): ReactNode {
  const styles = useStyles();
  const base64 = useMemo(() => portrait && toBase64(portrait), [portrait]);

  if (base64) return <PrivateImage base64={base64} label={strings.chipPhoto} style={PHOTO_SIZE} />;
  if (keptPhotoPath) {
    return <SealedImage name={keptPhotoPath} label={strings.chipPhoto} style={PHOTO_SIZE} />;
  }
  return (
    <>
      <Icon icon={icons.person} tone="outline" size={40} />
      <Text variant="caption" tone="textQuiet" centered style={styles.noPhoto}>
        {strings.noPhoto}
      </Text>
    </>
  );
}

export function ResultHero({ facts, isNew, ...photo }: ResultHeroProps): ReactNode {
  const styles = useStyles();
  const { chip, verified } = strings.seal;
  const seal = (
    <View style={styles.sealGround}>
      <Seal tone="verified" size={108} top={chip} bottom={verified} icon={icons.check} />
    </View>
  );

  return (
    <View style={styles.hero}>
      <View>
        <View style={styles.photo}>
          <Photo {...photo} />
        </View>
        <View style={styles.seal}>{isNew ? <SealLanding>{seal}</SealLanding> : seal}</View>
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="title" centered>
          {strings.verified}
        </Text>
        <Text centered>{holderName(facts.holder)}</Text>
        <Text variant="caption" tone="textQuiet" centered>
          {formatInstant(facts.readAt)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { alignItems: 'center', gap: space.xl, paddingTop: space.sm },
  photo: {
    ...PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  noPhoto: { padding: space.sm, paddingBottom: 64 },
  seal: { position: 'absolute', right: -60, bottom: -space.lg },
  sealGround: { borderRadius: radius.round, backgroundColor: colors.page },
  words: { alignSelf: 'stretch', gap: 2 },
}));
