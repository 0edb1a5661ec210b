import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const onConfirm = jest.fn();
const onCancel = jest.fn();
let options;

function buildPicker() {
  const initialTime = { hour: 6, minute: 45 };
  return (
    <TimePicker title="Time" initialTime={initialTime} onConfirm={onConfirm} onCancel={onCancel} />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  render(buildPicker());
  [options] = DateTimePickerAndroid.open.mock.lastCall;
});

it('confirms the local hour and minute', () => {
  options.onValueChange({}, options.value);
  expect(onConfirm).toHaveBeenCalledWith({ hour: 6, minute: 45 });
});

it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  options[callbackName]();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog on a render', () => {
  screen.rerender(buildPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
