import { type ReactNode, useMemo, useState } from 'react';

import { Notice, OptionRow, Section, Sheet, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { OpenFile } from '../hooks/useCsvFile';
import { strings } from '../strings';
import {
  accentedNames,
  isRegional,
  REGIONAL_ENCODINGS,
  type RegionalEncoding,
} from '../table/encodings';

/** A file that is not Unicode does not say what its accents are. Its owner can tell at a glance. */
export function EncodingQuestion<Column extends string>({
  file,
  choose,
}: Omit<OpenFile<Column, unknown>, 'picker'>): ReactNode {
  const { bytes, encoding } = file;
  const [isOpen, setIsOpen] = useState(false);
  const names = useMemo(
    () => (isRegional(encoding) ? accentedNames(bytes, encoding) : []),
    [bytes, encoding],
  );
  if (names.length === 0) return null;

  return (
    <>
      <Notice icon={icons.globe} title={strings.namesQuestion} message={names.join(', ')}>
        <TextButton label={strings.otherLetters} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && (
        <Sheet title={strings.lettersTitle} onClose={() => setIsOpen(false)}>
          <Section>
            {(Object.keys(REGIONAL_ENCODINGS) as RegionalEncoding[]).map((option) => (
              <OptionRow
                key={option}
                title={accentedNames(bytes, option).join(', ')}
                subtitle={REGIONAL_ENCODINGS[option]}
                isSelected={option === encoding}
                onPress={() => {
                  setIsOpen(false);
                  choose({ encoding: option });
                }}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
