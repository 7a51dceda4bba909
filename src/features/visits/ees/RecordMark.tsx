import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import type { EesRecord } from '../utils/ees';

/** Empty, half or full: how likely a crossing is to be in EES. */
export function RecordMark({ record }: { record: EesRecord }): ReactNode {
  const ink = useColors().verified;
  return (
    <Svg width={12} height={12} viewBox="0 0 8 8">
      <Circle
        cx={4}
        cy={4}
        r={3.2}
        stroke={ink}
        strokeWidth={0.8}
        fill={record === 'recorded' ? ink : 'none'}
      />
      {record === 'phaseIn' && <Path d="M4 1a3 3 0 0 0 0 6z" fill={ink} />}
    </Svg>
  );
}
