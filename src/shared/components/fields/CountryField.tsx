import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { countryName, searchCountries } from '@/lib/countries';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { Text } from '../basics/Text';
import { Sheet } from '../overlays/Sheet';
import { OptionRow } from '../rows/OptionRow';

interface CountryChoice {
  /** A three-letter code, or empty. */
  value: string;
  onChange(code: string): void;
}

function CountryList({ value, onChange }: CountryChoice): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={strings.searchCountries} value={query} onChange={setQuery} autoFocus />
      <FlashList
        data={searchCountries(query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { code, name } }) => (
          <OptionRow title={name} isSelected={code === value} onPress={() => onChange(code)} />
        )}
        ListEmptyComponent={<Text tone="textQuiet">{strings.noCountry}</Text>}
      />
    </>
  );
}

interface CountryFieldProps extends FieldProps, CountryChoice {
  placeholder?: string;
  onClear?(): void;
}

export function CountryField({ value, onChange, ...field }: CountryFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  function pick(code: string): void {
    setIsPicking(false);
    onChange(code);
  }

  return (
    <>
      <PickerField
        {...field}
        text={value === '' ? null : countryName(value)}
        icon={icons.globe}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={field.label} holdsList onClose={() => setIsPicking(false)}>
          <CountryList value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
