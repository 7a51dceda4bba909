import type { IsoDate } from '@/lib/dates';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onPick(date: IsoDate): void;
  onCancel(): void;
}
