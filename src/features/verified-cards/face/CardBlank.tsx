import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, SealedImage } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { CardPattern } from './CardPattern';
import type { Paper } from './papers';
import { CARD, PORTRAIT, PrintContext } from './print';

interface CardBlankProps {
  width: number;
  paper: Paper;
  hash: string;
  photoPath: string | null;
  children?: ReactNode;
}

/** The paper, its pattern and the portrait, for the words to be printed on. */
export function CardBlank({ width, paper, hash, photoPath, children }: CardBlankProps): ReactNode {
  const unit = width / CARD.width;
  const print = useMemo(() => ({ paper, unit }), [paper, unit]);
  // In whole points, or an export would end in a line that is half clear.
  const height = Math.floor(CARD.height * unit);
  const sheet = { width, height, borderRadius: CARD.corner * unit };
  const portrait = { width: PORTRAIT.width * unit, height: PORTRAIT.height * unit };
  const top = PORTRAIT.centreY * unit - portrait.height / 2;

  return (
    <PrintContext value={print}>
      <View style={[styles.sheet, sheet, { backgroundColor: paper.ground }]}>
        <CardPattern hash={hash} />
        <View style={[styles.portrait, portrait, { top }]}>
          {photoPath === null ? (
            <Icon icon={icons.chip} color={paper.threads[0]} size={52 * unit} />
          ) : (
            <SealedImage name={photoPath} label={strings.face.portrait} style={portrait} />
          )}
        </View>
        {children}
      </View>
    </PrintContext>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden' },
  portrait: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: '50%',
  },
});
