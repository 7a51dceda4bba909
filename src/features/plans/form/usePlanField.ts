import { type FieldPathValue, useFormContext } from 'react-hook-form';

import { type FormField, useFormField } from '@/shared/hooks';

import type { PlanInput } from '../types';

export function usePlanField<Name extends keyof PlanInput>(
  name: Name,
): FormField<FieldPathValue<PlanInput, Name>> {
  return useFormField(useFormContext<PlanInput>().control, name);
}
