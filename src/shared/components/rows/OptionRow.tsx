import type { ReactNode } from 'react';

import { Row } from './Row';
import { icons } from '../../icons';
import { Icon } from '../basics/Icon';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of several choices in a list. */
export function OptionRow({ isSelected, ...row }: OptionRowProps): ReactNode {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon icon={icons.check} /> : null}
    />
  );
}
