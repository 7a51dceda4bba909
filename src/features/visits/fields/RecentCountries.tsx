import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { Chip, ChipStrip } from '@/shared/components';
import { size } from '@/shared/theme';

import type { Traveller } from '../types';
import { knownCountries } from '../utils/places';

const MOST_COUNTRIES = 12;

interface RecentCountriesProps {
  travellers: Traveller[];
  value: string;
  onChange(country: string): void;
}

/** One tap for a country that someone has been to, or has a visa for. */
export function RecentCountries({ travellers, value, onChange }: RecentCountriesProps): ReactNode {
  const countries = [...new Set(travellers.flatMap(knownCountries))].slice(0, MOST_COUNTRIES);
  if (countries.length === 0) return null;
  return (
    <View style={styles.edgeToEdge}>
      <ChipStrip>
        {countries.map((country) => (
          <Chip
            key={country}
            role="radio"
            label={countryName(country)}
            isSelected={country === value}
            onPress={() => onChange(country)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -size.gutter },
});
