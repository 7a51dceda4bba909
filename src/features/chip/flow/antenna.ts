import { Platform } from 'react-native';

export type Antenna = 'top' | 'middle';

/** An iPhone reads through its top edge, and most Android phones through the middle of their back. */
export function phoneAntenna(): Antenna {
  return Platform.OS === 'ios' ? 'top' : 'middle';
}
