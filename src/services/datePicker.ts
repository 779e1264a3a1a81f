import type {ComponentType} from 'react';

export interface DatePickerProps {
  /** A local time on the selected day. */
  value: Date;
  onChange: (date: Date) => void;
  /** Called by a picker that is a dialog, once it has closed. */
  onClose: () => void;
}

/** Open while it is mounted: a calendar in place on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
