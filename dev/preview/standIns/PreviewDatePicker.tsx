import { type ReactNode, useState } from 'react';

import { isIsoDate } from '@/lib/dates';
import type { DatePickerProps } from '@/lib/services/datePicker';
import { Button, Sheet } from '@/shared/components';
import { radius, space } from '@/shared/theme';

const inputStyle = {
  padding: space.md,
  border: '1px solid gray',
  borderRadius: radius.sm,
  font: '18px system-ui',
  background: 'none',
  colorScheme: 'light dark',
};

export function PreviewDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  const isAllowed = isIsoDate(date) && date >= minDate && date <= maxDate;

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label={title}
        defaultValue={initialDate}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      <Button label="Done" disabled={!isAllowed} onPress={() => onPick(date)} />
    </Sheet>
  );
}
