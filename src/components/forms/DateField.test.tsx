import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../locales';
import { DateField } from './DateField';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('../../services/deviceLocale', () => ({
  readDeviceLocale: () => ({ region: 'GB' }),
}));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View {...props} testID="calendar" />,
    DateTimePickerAndroid: {
      open: jest.fn(),
      dismiss: jest.fn(async () => true),
    },
  };
});
jest.useFakeTimers();
beforeEach(jest.clearAllMocks);

const dialog = jest.mocked(DateTimePickerAndroid);

const LATE_ON_NEW_YEARS_EVE = new Date(2026, 11, 31, 23, 30);

function openCalendar(system: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', system);
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Date, 6 Jan 2027'));
  act(() => jest.advanceTimersByTime(100));
  return { onChange, options: dialog.open.mock.lastCall?.[0] };
}

it('opens at local noon and takes the local day on Android', () => {
  const { onChange, options } = openCalendar('android');
  expect(options.value).toEqual(new Date(2027, 0, 6, 12));
  act(() => options.onValueChange({}, LATE_ON_NEW_YEARS_EVE));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
  expect(dialog.dismiss).toHaveBeenCalled();
});

it('leaves the Android dialog alone when the form renders again', () => {
  const { options } = openCalendar('android');
  const onChange = jest.fn();
  screen.rerender(
    <DateField label="Date" value="2027-01-06" onChange={onChange} />,
  );
  expect(dialog.open).toHaveBeenCalledTimes(1);
  act(() => options.onValueChange({}, LATE_ON_NEW_YEARS_EVE));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

it('keeps the date when the Android dialog is dismissed', () => {
  const { onChange, options } = openCalendar('android');
  act(() => options.onDismiss());
  expect(onChange).not.toHaveBeenCalled();
  expect(dialog.dismiss).toHaveBeenCalled();
});

it('waits for Done on iOS', () => {
  const { onChange } = openCalendar('ios');
  const calendar = screen.getByTestId('calendar');
  fireEvent(calendar, 'valueChange', {}, LATE_ON_NEW_YEARS_EVE);
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
