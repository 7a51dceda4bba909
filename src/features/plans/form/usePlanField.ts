import { useController } from 'react-hook-form';

import type { PlanInput } from '../types';

interface PlanField<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export function usePlanField<Name extends keyof PlanInput>(name: Name): PlanField<PlanInput[Name]> {
  const { field, fieldState } = useController<PlanInput>({ name });
  return {
    value: field.value as PlanInput[Name],
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
