import { Fragment, type ReactNode, useState } from 'react';

import { Row, Section, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { PlanProps } from './PlanCounts';
import type { SkippedRow } from '../table/types';

interface RowGroupProps<Item> {
  label: string;
  items: Item[];
  draw(item: Item): ReactNode;
}

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_TAP = 100;

function RowGroup<Item>({ label, items, draw }: RowGroupProps<Item>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;

  return (
    <Section label={label}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{draw(item)}</Fragment>
      ))}
      {items.length > shown && (
        <TextButton
          icon={icons.down}
          label={strings.showMore(items.length - shown)}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Section>
  );
}

function skippedRow({ line, reason }: SkippedRow): ReactNode {
  return <Row title={strings.line(line)} subtitle={reason} />;
}

/** Every row of the file, under what becomes of it. */
export function PlanRows<Item>({
  plan,
  labels,
  draw,
}: PlanProps<Item> & Pick<RowGroupProps<Item>, 'draw'>): ReactNode {
  return (
    <>
      <RowGroup label={labels.skipped} items={plan.skipped} draw={skippedRow} />
      <RowGroup label={labels.updated} items={plan.updated ?? []} draw={draw} />
      <RowGroup label={labels.added} items={plan.added} draw={draw} />
    </>
  );
}
