import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {DialogDatePicker, InlineDatePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const SELECTED_DATE = new Date(2027, 2, 20);
const createProps = () => ({value: new Date(2027, 2, 13), onChange: jest.fn(), onClose: jest.fn()});

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('the iOS calendar reports the selected date', () => {
  const props = createProps();
  render(<InlineDatePicker {...props} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE);
  expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

test('the Android dialog reports the selected date and closes', () => {
  const props = createProps();
  render(<DialogDatePicker {...props} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);
  expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(props.onClose).toHaveBeenCalled();
});

test.each(['onDismiss', 'onError'])('the Android dialog closes after %s', callbackName => {
  const props = createProps();
  render(<DialogDatePicker {...props} />);
  DateTimePickerAndroid.open.mock.lastCall[0][callbackName]();
  expect(props.onClose).toHaveBeenCalled();
});

test('the Android dialog does not open again when its props change', () => {
  const {rerender} = render(<DialogDatePicker {...createProps()} />);
  rerender(<DialogDatePicker {...createProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
