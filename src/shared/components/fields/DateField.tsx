import { type ReactNode, useState } from 'react';

import { formatDate, type IsoDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useToday } from '../../hooks/useToday';
import { icons } from '../../icons';
import { EARLIEST_DATE, LATEST_DATE } from '../../schemas';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(date: IsoDate): void;
  /** Leave it out where a date is required. */
  onClear?(): void;
  placeholder?: string;
  /** Where the picker opens while there is no value. Today, unless given. */
  startAt?: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function DateField({
  value,
  onChange,
  startAt,
  minDate = EARLIEST_DATE,
  maxDate = LATEST_DATE,
  ...field
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: IsoDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        text={value ? formatDate(value) : null}
        icon={icons.calendar}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={field.label}
          initialDate={value || startAt || today}
          minDate={minDate}
          maxDate={maxDate}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
