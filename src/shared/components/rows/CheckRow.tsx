import type { ReactNode } from 'react';

import { Row } from './Row';
import { TickMark } from '../basics/TickMark';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** One of any number of choices in a list. */
export function CheckRow({ isChecked, onChange, ...row }: CheckRowProps): ReactNode {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<TickMark isDone={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
