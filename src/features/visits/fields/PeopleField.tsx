import type { ReactNode } from 'react';

import { Chip, ChipGroup, Field, Paged } from '@/shared/components';

import { strings } from '../strings';
import type { Traveller } from '../types';

interface PeopleFieldProps {
  label: string;
  error?: string;
  travellers: Traveller[];
  /** Holders' ids. */
  value: string[];
  onChange(holderIds: string[]): void;
}

/** A tick for each person, and one for all of them. It is left out where there is only one. */
export function PeopleField({
  travellers,
  value,
  onChange,
  ...field
}: PeopleFieldProps): ReactNode {
  const holders = travellers.map(({ holder }) => holder);
  const allIds = holders.map(({ id }) => id);
  const ticked = new Set(value);
  const isEveryone = allIds.every((id) => ticked.has(id));
  if (holders.length < 2) return null;

  return (
    <Field {...field}>
      <ChipGroup>
        {holders.length > 2 && (
          <Chip
            label={strings.everyone}
            isSelected={isEveryone}
            onPress={() => onChange(isEveryone ? [] : allIds)}
          />
        )}
        <Paged items={holders} reachesIndex={allIds.findIndex((id) => ticked.has(id))}>
          {(shown) =>
            shown.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={ticked.has(id)}
                onPress={() =>
                  onChange(ticked.has(id) ? value.filter((other) => other !== id) : [...value, id])
                }
              />
            ))
          }
        </Paged>
      </ChipGroup>
    </Field>
  );
}
