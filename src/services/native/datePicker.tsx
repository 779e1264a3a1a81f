import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePicker, DatePickerProps} from 'services/datePicker';
import {colors} from 'theme';

export function InlineDatePicker({value, onChange}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="dark"
      accentColor={colors.accentText}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The library's Android component would open its dialog again whenever a callback changes. */
export function DialogDatePicker({value, onChange, onClose}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      // The library otherwise discards the error, and this would stay mounted without a dialog.
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
