import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  BackHandler,
  Modal,
  Platform,
  Text,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '../../locales';
import { secureLock } from '../../services/secureLock';
import type { createFakeSecureLock } from '../../services/secureLock/fake';
import { appLock } from '../../state/lock/appLock';
import { PIN, PROMPT } from '../../testing/lockedPhone';
import { SessionContext } from '../common/session';
import { LockGate } from './LockGate';

jest.mock('../../services/files', () => ({
  files: new (require('../../services/files/fake').FakeFiles)(),
}));
jest.mock('../../services/secureLock', () => ({
  secureLock: require('../../services/secureLock/fake').createFakeSecureLock(),
}));
jest.mock('../../services/spareNote', () => ({
  spareNote: new (require('../../services/spareNote/fake').FakeSpareNote)(),
}));
jest.mock('../reset/ResetAppButton', () => ({ ResetAppButton: () => null }));

const device = secureLock as ReturnType<typeof createFakeSecureLock>;
const prompt = jest.spyOn(device, 'biometricPrompt');
const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

const press = (testID: string) =>
  act(async () => fireEvent.press(screen.getByTestId(testID)));
const becomes = (state: AppStateStatus) =>
  act(async () =>
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state),
  );
const canBeRead = () => screen.queryByText('Balance') !== null;

async function start(script: Partial<typeof device.script>) {
  await appLock.erase();
  await appLock.setPin(PIN);
  Object.assign(device.script, {
    promptVerdict: 'accepted',
    biometricsEnrolled: true,
  });
  await appLock.enableBiometrics(PROMPT);
  appLock.unload();
  Object.assign(device.script, script);
  prompt.mockClear();
  await mount();
}

async function mount() {
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <SessionContext value={{ store: null, reopen: async () => {} }}>
        <LockGate>
          <Text>Balance</Text>
        </LockGate>
      </SessionContext>
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

it('prompts once by itself, and again on request', async () => {
  await start({ promptVerdict: 'refused' });
  await becomes('inactive');
  await becomes('active');
  expect([prompt.mock.calls.length, canBeRead()]).toEqual([1, false]);
  device.script.promptVerdict = 'accepted';
  await press('use-biometrics');
  expect(canBeRead()).toBe(true);
});

it('hides the app from screen readers, and takes the PIN once biometrics are gone', async () => {
  await start({});
  await becomes('background');
  expect(screen.getByText('Balance')).not.toBeVisible();
  device.script.biometricsEnrolled = false;
  await becomes('active');
  expect(canBeRead()).toBe(false);
  expect(screen.getByText(/fingerprints or face changed/)).toBeVisible();
  expect(screen.queryByTestId('use-biometrics')).toBeNull();
  for (const digit of PIN) {
    await press(`pin-key-${digit}`);
  }
  await press('pin-submit');
  expect(screen.getByText('Balance')).toBeVisible();
});

it("leaves recovery, and then the app, on Android's back button", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await start({ promptVerdict: 'refused' });
  const goBack = () =>
    act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await press('forgot-pin');
  await goBack();
  expect(screen.getByTestId('pin-submit')).toBeOnTheScreen();
  expect(exit).not.toHaveBeenCalled();
  await goBack();
  expect([exit.mock.calls.length, canBeRead()]).toEqual([1, false]);
  platform.restore();
});

it('starts afresh when Android closes its screens and keeps its memory', async () => {
  await start({});
  await becomes('background');
  screen.unmount();
  prompt.mockClear();
  await mount();
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Balance')).toBeVisible();
});
