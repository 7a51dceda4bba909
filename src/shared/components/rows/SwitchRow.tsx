import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { Row } from './Row';
import { lightColors, useColors } from '../../theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // The native switch, unlike a View, does not read aria-label.
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.valid }}
          thumbColor={lightColors.card}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
