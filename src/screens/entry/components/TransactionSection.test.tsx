import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { CoveredContext } from '../../../components/ui/CoveredContext';
import '../../../locales';
import { receiptCamera } from '../../../services/receiptCamera';
import { receiptReader } from '../../../services/receiptReader';
import { createFakeReceiptReader } from '../../../services/receiptReader/fake';
import { LedgerProvider } from '../../../state/LedgerProvider';
import { isInSystemUi } from '../../../state/lock/systemUi';
import { ledgerWith } from '../../../testing/records';
import { storeWith, TODAY } from '../../../testing/stores';
import { blankValues } from '../entryValues';
import { TransactionSection } from './TransactionSection';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('../../../services/deviceLocale', () => ({
  readDeviceLocale: () => ({
    languages: ['en'],
    region: 'US',
    currency: 'EUR',
  }),
}));
jest.mock('../../../services/receiptCamera', () => ({
  receiptCamera: { open: jest.fn() },
}));
jest.mock('../../../services/receiptReader', () => ({
  receiptReader: { read: jest.fn() },
}));

const ledger = ledgerWith();
const capture = jest.fn();
let cameraOn = false;

function Viewfinder({ ref, active, onReadyChange }) {
  useImperativeHandle(ref, () => ({ capture }));
  useEffect(() => {
    cameraOn = active;
    onReadyChange(active);
    return () => {
      cameraOn = false;
    };
  }, [active, onReadyChange]);
  return null;
}

function Form({ store, covered = false }) {
  const [values, setValues] = useState(
    blankValues(ledger, { type: 'expense' }, TODAY),
  );
  return (
    <LedgerProvider store={store}>
      <CoveredContext value={covered}>
        <TransactionSection
          kind="expense"
          ledger={ledger}
          values={values}
          showErrors={false}
          onChange={patch => setValues(old => ({ ...old, ...patch }))}
        >
          {null}
        </TransactionSection>
      </CoveredContext>
    </LedgerProvider>
  );
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
const amount = () => screen.getByTestId('entry-amount');
async function press(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
  await settle();
}

async function openCamera() {
  const { store } = await storeWith(ledger);
  jest.useFakeTimers();
  render(<Form store={store} />);
  await press('Scan receipt');
  return store;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  capture.mockResolvedValue('photo');
  receiptCamera.open.mockResolvedValue({ kind: 'viewfinder', Viewfinder });
  receiptReader.read.mockImplementation(
    createFakeReceiptReader(['Total 12.40']).read,
  );
});
afterEach(() => jest.useRealTimers());

it('fills the amount from the photo and turns the camera off', async () => {
  await openCamera();
  await press('Take photo');
  expect(amount().props.value).toBe('12.40');
  expect(screen.getByTestId('receipt-photo')).toBeTruthy();
  expect(cameraOn).toBe(false);
});

it('pauses the camera in the background and behind the lock', async () => {
  const store = await openCamera();
  const moveTo = (state: string) =>
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      ),
    );
  expect(cameraOn).toBe(true);
  moveTo('background');
  expect(cameraOn).toBe(false);
  expect(screen.getByLabelText('Take photo')).toBeDisabled();
  moveTo('active');
  expect(cameraOn).toBe(true);
  screen.rerender(<Form store={store} covered />);
  expect(cameraOn).toBe(false);
});

it('asks for the camera without tripping the lock, and links to the settings when refused', async () => {
  const exempt: boolean[] = [];
  receiptCamera.open.mockImplementation(async () => {
    exempt.push(isInSystemUi());
    return { kind: 'denied' };
  });
  await openCamera();
  await press('Open settings');
  expect(exempt).toEqual([true]);
  expect(Linking.openSettings).toHaveBeenCalled();
  fireEvent.changeText(amount(), '3');
  expect(amount().props.value).toBe('3');
});

it('says so when the photo fails', async () => {
  capture.mockRejectedValue(new Error('Camera in use'));
  await openCamera();
  await press('Take photo');
  expect(screen.getByTestId('scan-failed')).toBeTruthy();
  expect(screen.queryByTestId('receipt-photo')).toBeNull();
});

describe('while the photo is being read', () => {
  async function startReading() {
    const boxes = await receiptReader.read('photo', 'en');
    let finish = () => {};
    receiptReader.read.mockReturnValue(
      new Promise(resolve => (finish = () => resolve(boxes))),
    );
    await openCamera();
    await press('Take photo');
    return () => act(async () => finish());
  }

  it('an amount that is typed stays until the user takes the receipt’s', async () => {
    const finish = await startReading();
    fireEvent.changeText(amount(), '7');
    await finish();
    expect(amount().props.value).toBe('7');
    await press('Use this');
    expect(amount().props.value).toBe('12.40');
  });

  it('removing the photo drops what it says', async () => {
    const finish = await startReading();
    await press('Remove photo');
    await finish();
    expect(amount().props.value).toBe('');
  });
});
