import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {toCalendarDate} from 'i18n/format';
import type {DatePickerProps} from 'services/datePicker';

export function PreviewDatePicker({value, onChange}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={toCalendarDate(value)}
      onChange={({target}) => target.value && onChange(parseISO(target.value))}
      style={{colorScheme: 'dark', padding: 12, fontSize: 16}}
    />
  );
}
