import type { ReactNode } from 'react';

import { TextField } from '@/shared/components';

import { strings } from '../strings';

interface RecoveryKeyFieldProps {
  value: string;
  error?: string;
  onChange(text: string): void;
}

export function RecoveryKeyField(props: RecoveryKeyFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      label={strings.recoveryKey}
      hint={strings.keyHint}
      mono
      multiline
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
