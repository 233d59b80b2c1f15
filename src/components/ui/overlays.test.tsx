import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../locales';
import { AppText } from './AppText';
import { ConfirmHost, useConfirm } from './confirm';
import { Button } from './Button';
import { CoveredContext } from './CoveredContext';
import { Sheet } from './Sheet';
import { showToast, ToastHost } from './toast';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.useFakeTimers();

const answered = jest.fn();
const wait = (ms = 100) => act(async () => jest.advanceTimersByTime(ms));

function App({ covered = false, sheet = false }) {
  const confirm = useConfirm();
  return (
    <CoveredContext value={covered}>
      <Button
        label="Ask"
        onPress={() =>
          confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(answered)
        }
      />
      <Sheet visible={sheet} title="Accounts" onClose={jest.fn()}>
        <AppText>Bank</AppText>
      </Sheet>
      <ToastHost />
      <ConfirmHost />
    </CoveredContext>
  );
}

afterEach(() => wait(10_000));

it('hides sheets, questions and toasts under the lock, and brings them back', async () => {
  const showing = () =>
    ['Bank', 'Sure?', 'Saved'].filter(text =>
      screen.queryByText(text, { includeHiddenElements: true }),
    );
  render(<App sheet />);
  await wait();
  fireEvent.press(screen.getByText('Ask'));
  act(() => showToast({ message: 'Saved' }));
  await wait();
  expect(showing()).toHaveLength(3);

  screen.rerender(<App sheet covered />);
  expect(showing()).toEqual([]);

  screen.rerender(<App sheet />);
  await wait();
  await wait();
  expect(showing()).toHaveLength(3);
  fireEvent.press(screen.getByText('Yes'));
  await wait();
  expect(answered).toHaveBeenLastCalledWith(true);
});

it('answers no when a question is cancelled', async () => {
  render(<App />);
  fireEvent.press(screen.getByText('Ask'));
  await wait();
  fireEvent.press(screen.getByText('Cancel'));
  await wait();
  expect(answered).toHaveBeenLastCalledWith(false);
  expect(screen.queryByText('Sure?')).toBeNull();
});

it('offers Undo for five seconds, also after the sheet under it has closed', async () => {
  render(<App sheet />);
  await wait();
  act(() =>
    showToast({
      message: 'Deleted',
      action: { label: 'Undo', onPress: jest.fn() },
    }),
  );
  screen.rerender(<App />);
  await wait(4900);
  expect(screen.queryByText('Undo')).not.toBeNull();
  await wait(100);
  expect(screen.queryByText('Undo')).toBeNull();
});
