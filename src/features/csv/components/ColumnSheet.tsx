import type { ReactNode } from 'react';

import { OptionRow, Section, Sheet } from '@/shared/components';

import { quoted, strings } from '../strings';
import type { FileColumn } from '../table/types';

interface ColumnSheetProps {
  title: string;
  fileColumns: FileColumn[];
  /** Null for none of them, and undefined while that is an open question. */
  position: number | null | undefined;
  onChoose(position: number | null): void;
  onClose(): void;
}

const SAMPLES_SHOWN = 2;

export function ColumnSheet({
  title,
  fileColumns,
  position,
  onChoose,
  onClose,
}: ColumnSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        {fileColumns.map(({ heading, samples }, index) => (
          <OptionRow
            key={index}
            title={heading}
            subtitle={[...new Set(samples)].slice(0, SAMPLES_SHOWN).map(quoted).join(', ')}
            isSelected={index === position}
            onPress={() => onChoose(index)}
          />
        ))}
        <OptionRow
          title={strings.notInFile}
          isSelected={position === null}
          onPress={() => onChoose(null)}
        />
      </Section>
    </Sheet>
  );
}
