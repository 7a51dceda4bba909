import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SealLanding } from '@/shared/components';

import { strings } from '../strings';
import type { Disclosure, OpenCard } from '../types';
import { CardBlank } from './CardBlank';
import { CardSeal } from './CardSeal';
import { CheckLines, HolderDetails, HolderName } from './cardWords';
import { PAPERS, VOID_PAPER } from './papers';
import { CARD, Printed, usePrint } from './print';
import { fingerprintOf } from '../utils/fingerprint';

interface BandProps {
  top: number;
  height: number;
  justify?: ViewStyle['justifyContent'];
  isRuled?: boolean;
  children: ReactNode;
}

/** A strip across the card, between its margins. */
function Band({ top, height, justify = 'center', isRuled, children }: BandProps): ReactNode {
  const { paper, unit } = usePrint();
  const margin = CARD.margin * unit;
  const place = { top: top * unit, height: height * unit, left: margin, right: margin };
  return (
    <View
      style={[
        styles.band,
        place,
        { justifyContent: justify, borderColor: paper.edge },
        isRuled && styles.ruled,
      ]}
    >
      {children}
    </View>
  );
}

export interface CardFaceProps {
  card: OpenCard;
  shows: Disclosure;
  width: number;
  /** The seal of a card that has just been issued lands on it. */
  isNew?: boolean;
}

export function CardFace({ card, shows, width, isNew }: CardFaceProps): ReactNode {
  const { facts, payloadHash, voidReason } = card;
  const fingerprint = fingerprintOf(card);
  const seal = <CardSeal card={card} />;

  return (
    <CardBlank
      width={width}
      paper={voidReason ? VOID_PAPER : PAPERS[card.paper]}
      hash={payloadHash}
      photoPath={shows.photo ? card.photoPath : null}
    >
      <Band top={16} height={20} justify="space-between">
        <Printed size={9.5} typeface="capitals">
          {strings.face.brand}
        </Printed>
        <Printed size={9.5} typeface="capitals">
          {strings.title}
        </Printed>
      </Band>
      <Band top={180} height={92} justify="flex-end">
        {isNew ? <SealLanding key={card.id}>{seal}</SealLanding> : seal}
      </Band>
      <Band top={281} height={73}>
        <HolderName holder={facts.holder} />
      </Band>
      <Band top={357} height={48} isRuled>
        <HolderDetails holder={facts.holder} shows={shows} />
      </Band>
      <Band top={411} height={64}>
        {voidReason ? (
          <Printed size={34} typeface="capitals" ink="accent">
            {strings.void}
          </Printed>
        ) : (
          <CheckLines facts={facts} />
        )}
      </Band>
      <Band top={509} height={22} justify="space-between">
        <Printed size={10} typeface="mono" aria-label={strings.fingerprint(fingerprint)}>
          {fingerprint}
        </Printed>
        <Printed size={8.5} typeface="capitals" ink="quietInk">
          {strings.face.disclaimer}
        </Printed>
      </Band>
    </CardBlank>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: StyleSheet.hairlineWidth },
});
