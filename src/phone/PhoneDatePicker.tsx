import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { momentAt, toIsoDate } from '@/lib/dates';
import type { DatePickerProps } from '@/lib/services/datePicker';
import { Button, Sheet } from '@/shared/components';
import { strings } from '@/shared/strings';
import { useColors } from '@/shared/theme';

function pickerDates({ initialDate, minDate, maxDate }: DatePickerProps): {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
} {
  // Not midnight, which a clock change skips in some zones.
  const minimumDate = momentAt(minDate, 1);
  const maximumDate = momentAt(maxDate, 23);
  const noon = momentAt(initialDate, 12);
  return { value: clamp(noon, { start: minimumDate, end: maximumDate }), minimumDate, maximumDate };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerDates(props),
      mode: 'date',
      onValueChange: (_, date) => props.onPick(toIsoDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  // The library's component would reopen the dialog, and lose the choice, on each render.
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const colors = useColors();
  const dates = pickerDates(props);
  const [date, setDate] = useState(dates.value);

  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...dates}
        value={date}
        mode="date"
        display="spinner"
        textColor={colors.text}
        onValueChange={(_, picked) => setDate(picked)}
        style={styles.wheels}
      />
      <Button label={strings.done} onPress={() => props.onPick(toIsoDate(date))} />
    </Sheet>
  );
}

export function PhoneDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
