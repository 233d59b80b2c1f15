import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CoveredContext } from '../../../components/ui/CoveredContext';
import { showToast } from '../../../components/ui/toast';
import '../../../locales';
import { LedgerProvider } from '../../../state/LedgerProvider';
import { billRule, datesOf, withRules } from '../../../testing/rules';
import { reopened, storeWith } from '../../../testing/stores';
import { useCatchUp } from './useCatchUp';

jest.mock('../../../components/ui/toast', () => ({ showToast: jest.fn() }));
jest.useFakeTimers({ advanceTimers: true });

const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const messages = () =>
  jest.mocked(showToast).mock.calls.map(([{ message }]) => message);

async function open(startDate: string, { locked = false, full = false } = {}) {
  const { store, files } = await storeWith(withRules(billRule(startDate)));
  files.failure = operation =>
    full && operation === 'write' ? 'before' : null;
  const lock = { locked };
  const { rerender } = renderHook(useCatchUp, {
    wrapper: ({ children }) => (
      <CoveredContext value={lock.locked}>
        <LedgerProvider store={store}>{children}</LedgerProvider>
      </CoveredContext>
    ),
  });
  await wait();
  const unlock = () => {
    lock.locked = false;
    rerender({});
  };
  return { store, files, unlock };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date(2027, 0, 6, 23, 58));
});

it('posts at midnight while the app stays open', async () => {
  const { files } = await open('2027-01-07');
  expect(messages()).toEqual([]);
  await wait(180_000);
  await wait();
  expect(messages()).toEqual(['Posted 1 recurring entry: Rent']);
  expect(datesOf(await reopened(files))).toEqual(['2027-01-07']);
});

it('waits until the lock is open to post and say so', async () => {
  const { unlock } = await open('2026-12-01', { locked: true });
  expect(messages()).toEqual([]);
  unlock();
  await wait();
  expect(messages()).toEqual(['Posted 2 recurring entries: Rent']);
});

it('posts what a restored ledger has missed', async () => {
  const { store, files } = await open('2027-06-01');
  await act(() => store.replace(async () => withRules(billRule('2027-01-02'))));
  await wait();
  expect(datesOf(await reopened(files))).toEqual(['2027-01-02']);
});

it('reports a failed write once, and tries again on a return to the app', async () => {
  const { files } = await open('2027-01-02', { full: true });
  await wait(1000);
  expect(messages()).toEqual([expect.stringMatching(/could not be posted/)]);

  files.failure = () => null;
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener('active'));
  await wait();
  expect(datesOf(await reopened(files))).toEqual(['2027-01-02']);
});
