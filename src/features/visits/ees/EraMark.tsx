import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { space, useColors } from '@/shared/theme';

import { Key } from '../components/Key';
import { eesStrings } from '../strings';
import type { Crossing, EesEra } from '../utils/ees';

const ERAS: EesEra[] = ['before', 'phaseIn', 'recorded'];

/** Empty, half or full: how likely a crossing is to be in EES. */
function Dot({ era, x }: { era: EesEra; x: number }): ReactNode {
  const ink = useColors().textQuiet;
  return (
    <>
      <Circle cx={x} cy={4} r={3.2} stroke={ink} fill={era === 'recorded' ? ink : 'none'} />
      {era === 'phaseIn' && <Path d={`M${x} 1a3 3 0 0 0 0 6z`} fill={ink} />}
    </>
  );
}

export function EraMark({ era }: { era: EesEra }): ReactNode {
  return (
    <Svg width={8} height={8}>
      <Dot era={era} x={4} />
    </Svg>
  );
}

/** A visit's entry and exit, joined by a line that trails off until the exit has happened. */
export function CrossingMarks({ crossings }: { crossings: Crossing[] }): ReactNode {
  const { outline } = useColors();
  return (
    <Svg width={40} height={8} style={styles.marks}>
      <Path
        d="M7.5 4h25"
        stroke={outline}
        strokeDasharray={crossings.length === 1 ? '2 3' : undefined}
      />
      {crossings.map(({ direction, era }) => (
        <Dot key={direction} era={era} x={direction === 'entry' ? 4 : 36} />
      ))}
    </Svg>
  );
}

export function EraKey(): ReactNode {
  return (
    <Key
      items={ERAS.map((era) => ({ mark: <EraMark era={era} />, label: eesStrings.eras[era] }))}
    />
  );
}

const styles = StyleSheet.create({
  marks: { alignSelf: 'center', marginTop: space.xs },
});
