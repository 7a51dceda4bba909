import { Fragment, type ReactNode, useState } from 'react';

import {
  describeChanges,
  documentTitle,
  holderName,
  losesVerification,
  type TravelDocument,
  TYPE_ICONS,
} from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { Row, Section, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { AddedRow, SkippedRow, UpdatedRow } from '../types';
import type { PlanProps } from './PlanCounts';

interface RowGroupProps<Item> {
  label: string;
  items: Item[];
  draw(item: Item): ReactNode;
}

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_TAP = 100;

function RowGroup<Item extends { line: number }>({
  label,
  items,
  draw,
}: RowGroupProps<Item>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;

  return (
    <Section label={label}>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.line}>{draw(item)}</Fragment>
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

function documentRow(document: TravelDocument, details: string[]): ReactNode {
  const subtitle = [documentTitle(document), ...details].join('\n');
  return <Row icon={TYPE_ICONS[document.type]} title={holderName(document)} subtitle={subtitle} />;
}

function addedRow({ document }: AddedRow): ReactNode {
  const { expiryDate } = document;
  return documentRow(document, [
    expiryDate ? strings.expires(formatDate(expiryDate)) : strings.noExpiry,
  ]);
}

function updatedRow({ before, document }: UpdatedRow): ReactNode {
  const details = describeChanges(before, document);
  if (losesVerification(before, document)) details.push(strings.losesVerification);
  return documentRow(document, details);
}

function skippedRow({ line, reason }: SkippedRow): ReactNode {
  return <Row title={strings.line(line)} subtitle={reason} />;
}

/** Every row of the file, under what becomes of it. */
export function PlanRows({ plan, labels }: PlanProps): ReactNode {
  return (
    <>
      <RowGroup label={labels.skipped} items={plan.skipped} draw={skippedRow} />
      <RowGroup label={labels.updated} items={plan.updated} draw={updatedRow} />
      <RowGroup label={labels.added} items={plan.added} draw={addedRow} />
    </>
  );
}
