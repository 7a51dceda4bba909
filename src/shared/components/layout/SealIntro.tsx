import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import type { Tone } from '../../theme';
import { Seal } from '../seals/Seal';

interface SealIntroProps {
  tone: Tone;
  icon: string;
  /** On the seal's lower arc. */
  word: string;
  title: string;
  message: string;
}

/** A seal and a few words at the top of a screen that has more below. */
export function SealIntro({ tone, icon, word, ...words }: SealIntroProps): ReactNode {
  const seal = <Seal tone={tone} size={104} top="Stampfold" bottom={word} icon={icon} />;
  return (
    <View>
      <EmptyState {...words} art={seal} />
    </View>
  );
}
