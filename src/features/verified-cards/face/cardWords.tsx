import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChipFacts, describeChecks } from '@/features/chip';
import { documentTitle, holderName, maskedNumber } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { formatDate } from '@/lib/dates';
import { Icon } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Disclosure } from '../types';
import { Printed, usePrint } from './print';

type Holder = ChipFacts['holder'];

const DASH = 'M7 12h10';
const NAME_SIZE = { least: 19, most: 28 };
// What fits on one line, as letters times their size. A longer name takes two.
const NAME_ROOM = 440;

export function HolderName({ holder }: { holder: Holder }): ReactNode {
  const { issuingCountry, nationality } = holder;
  const name = holderName(holder);
  const size = Math.max(NAME_SIZE.least, Math.min(NAME_SIZE.most, NAME_ROOM / name.length));
  const origin = [documentTitle({ type: 'passport', issuingCountry })];
  if (nationality !== '' && nationality !== issuingCountry) {
    origin.push(strings.face.nationality(countryName(nationality)));
  }

  return (
    <View style={styles.fill}>
      <Printed size={size} typeface="serif" numberOfLines={2} style={styles.centred}>
        {name}
      </Printed>
      <Printed size={12} ink="quietInk" numberOfLines={2} style={styles.centred}>
        {origin.join(' · ')}
      </Printed>
    </View>
  );
}

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  const { unit } = usePrint();
  return (
    <View style={[styles.detail, { gap: 2 * unit }]}>
      <Printed size={8.5} typeface="capitals" ink="quietInk">
        {label}
      </Printed>
      <Printed size={13.5} typeface="strong">
        {value}
      </Printed>
    </View>
  );
}

export function HolderDetails({ holder, shows }: { holder: Holder; shows: Disclosure }): ReactNode {
  const { number, birthDate, expiryDate } = holder;
  return (
    <>
      <Detail
        label={strings.face.number}
        value={shows.fullNumber ? number : maskedNumber(number)}
      />
      {shows.birthDate && birthDate !== null && (
        <Detail label={strings.face.born} value={formatDate(birthDate)} />
      )}
      {expiryDate !== null && (
        <Detail label={strings.face.expires} value={formatDate(expiryDate)} />
      )}
    </>
  );
}

export function CheckLines({ facts }: { facts: ChipFacts }): ReactNode {
  const { paper, unit } = usePrint();
  return (
    <View style={[styles.shrink, { gap: 3 * unit }]}>
      {Object.values(describeChecks(facts)).map(({ title, hasPassed }) => (
        <View key={title} style={[styles.check, { gap: 7 * unit }]}>
          <Icon
            icon={hasPassed ? icons.shield : DASH}
            color={hasPassed ? paper.accent : paper.quietInk}
            size={15 * unit}
          />
          <Printed size={12} ink={hasPassed ? 'ink' : 'quietInk'} style={styles.shrink}>
            {title}
          </Printed>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  detail: { minWidth: '30%', flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  check: { flexDirection: 'row', alignItems: 'center' },
});
