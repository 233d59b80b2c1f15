import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { showToast } from '../../components/ui/toast';
import { i18n } from '../../locales';
import { reminders } from '../../services/reminders';
import { LedgerProvider } from '../../state/LedgerProvider';
import { isInSystemUi } from '../../state/lock/systemUi';
import { ledgerWith } from '../../testing/records';
import { billRule } from '../../testing/rules';
import { storeWith } from '../../testing/stores';
import { useReminderPlan } from './hooks/useReminderPlan';
import { ReminderSettings } from './ReminderSettings';

jest.mock('../../components/ui/toast', () => ({ showToast: jest.fn() }));
jest.mock('../../services/reminders', () => ({ reminders: {} }));
jest.useFakeTimers({ now: new Date(2027, 0, 6, 12), advanceTimers: true });

const device = jest.mocked(reminders);
const rent = billRule('2027-01-31', { endDate: '2027-03-31' });
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
const planned = () => device.replaceAll.mock.lastCall?.[0];

function Settings() {
  useReminderPlan();
  return <ReminderSettings />;
}

async function open(remindersEnabled: boolean) {
  const { store } = await storeWith(
    ledgerWith([], { recurringRules: [rent], settings: { remindersEnabled } }),
  );
  render(
    <LedgerProvider store={store}>
      <Settings />
    </LedgerProvider>,
  );
  await settle();
  return store;
}

async function press(name: RegExp) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

async function comeBack() {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener('active'));
  await settle();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await i18n.changeLanguage('en');
  Object.assign(reminders, {
    supported: true,
    isPermitted: jest.fn(async () => true),
    // Only a dialog that the lock knows of is answered with yes.
    requestPermission: jest.fn(async () => isInSystemUi()),
    replaceAll: jest.fn(async () => {}),
    cancelAll: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
  });
});

it('asks and schedules nothing until it is turned on, and clears all when off', async () => {
  await open(false);
  expect(device.requestPermission).not.toHaveBeenCalled();
  expect(device.replaceAll).not.toHaveBeenCalled();

  await press(/Bill reminders/);
  expect(screen.getByRole('switch')).toBeChecked();
  expect(planned()).toEqual(
    ['2027-01-31', '2027-02-28', '2027-03-31'].map(day => ({
      at: new Date(`${day}T09:00`).getTime(),
      title: 'Something is due today',
      body: 'Open Budget Planner to see what it is.',
    })),
  );

  device.cancelAll.mockClear();
  await press(/Bill reminders/);
  expect(device.cancelAll).toHaveBeenCalled();
});

it('follows the rules and the language', async () => {
  const store = await open(true);
  await act(() => i18n.changeLanguage('de'));
  expect(planned()?.[0].title).toBe('Heute ist etwas fällig');
  await act(() =>
    store.save({ update: { recurringRules: [{ ...rent, active: false }] } }),
  );
  expect(planned()).toEqual([]);
});

it('explains a refusal, stays off and leads to the system settings', async () => {
  device.requestPermission.mockResolvedValue(false);
  await open(false);
  await press(/Bill reminders/);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByText(/Notifications are not allowed/)).toBeTruthy();
  await press(/Allow notifications/);
  expect(device.openSettings).toHaveBeenCalled();
  expect(device.replaceAll).not.toHaveBeenCalled();
});

it('explains a permission that was withdrawn, until it is back', async () => {
  await open(true);
  expect(screen.queryByTestId('reminders-refused')).toBeNull();
  device.isPermitted.mockResolvedValue(false);
  await comeBack();
  expect(screen.getByTestId('reminders-refused')).toBeTruthy();
  device.isPermitted.mockResolvedValue(true);
  await comeBack();
  expect(screen.queryByTestId('reminders-refused')).toBeNull();
});

it('says so when the device cannot schedule them', async () => {
  device.replaceAll.mockRejectedValue(new Error('No alarms'));
  await open(true);
  expect(showToast).toHaveBeenCalledWith({
    message: 'Reminders could not be set up.',
    tone: 'error',
  });
});

it('is hidden where there are no notifications', async () => {
  reminders.supported = false;
  await open(false);
  expect(screen.toJSON()).toBeNull();
});
