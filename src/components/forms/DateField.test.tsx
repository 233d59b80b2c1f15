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
  return (props: object) => <View {...props} testID="calendar" />;
});
jest.useFakeTimers();

const LATE_ON_NEW_YEARS_EVE = new Date(2026, 11, 31, 23, 30);

function openCalendar(system: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', system);
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Date, 6 Jan 2027'));
  act(() => jest.advanceTimersByTime(100));
  return { onChange, calendar: screen.getByTestId('calendar') };
}

it('opens at local noon and takes the local day on Android', () => {
  const { onChange, calendar } = openCalendar('android');
  expect(calendar.props.value).toEqual(new Date(2027, 0, 6, 12));
  fireEvent(calendar, 'valueChange', {}, LATE_ON_NEW_YEARS_EVE);
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
  expect(screen.queryByTestId('calendar')).toBeNull();
});

it('keeps the date when the Android dialog is dismissed', () => {
  const { onChange, calendar } = openCalendar('android');
  fireEvent(calendar, 'dismiss');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByTestId('calendar')).toBeNull();
});

it('waits for Done on iOS', () => {
  const { onChange, calendar } = openCalendar('ios');
  fireEvent(calendar, 'valueChange', {}, LATE_ON_NEW_YEARS_EVE);
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
