import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { CoveredContext } from '../../../components/ui/CoveredContext';
import type { Watcher } from '../../../services/runSteps';
import type { Delivery, SendFile } from '../../../services/sharing/types';
import { isInSystemUi } from '../../../state/lock/systemUi';
import { useExportJob } from './useExportJob';

function startSharing(deliver: () => Delivery = () => 'handedOver') {
  const app = { covered: false, watcher: {} as Watcher, finish: () => {} };
  const send = jest.fn(async () => deliver());
  const onSent = jest.fn();
  const stage = (watcher: Watcher) =>
    new Promise<SendFile>(resolve =>
      Object.assign(app, { watcher, finish: () => resolve(send) }),
    );
  const hook = renderHook(
    () => useExportJob({ stage, onSent, failureMessage: 'Failed' }),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <CoveredContext value={app.covered}>{children}</CoveredContext>
      ),
    },
  );
  act(() => hook.result.current.start('share'));
  const cover = async (covered: boolean) => {
    app.covered = covered;
    await act(async () => hook.rerender({}));
  };
  return {
    ...hook,
    app,
    send,
    onSent,
    cover,
    finish: () => act(async () => app.finish()),
  };
}

it('shows progress, and puts off the lock only for the sheet', async () => {
  const exempt: boolean[] = [];
  const { result, app, finish, onSent } = startSharing(() => {
    exempt.push(isInSystemUi());
    return 'handedOver';
  });
  act(() => app.watcher.onProgress?.(0.4));
  expect(result.current.state).toMatchObject({
    status: 'working',
    progress: 0.4,
  });
  exempt.push(isInSystemUi());
  await finish();
  expect(exempt).toEqual([false, true]);
  expect(onSent).toHaveBeenCalledTimes(1);
  expect(result.current.state.status).toBe('idle');
});

it('takes a closed sheet for neither a failure nor a file that was sent', async () => {
  const { result, finish, onSent } = startSharing(() => 'cancelled');
  await finish();
  expect(result.current.state.status).toBe('idle');
  expect(onSent).not.toHaveBeenCalled();
});

it('says for a while that a file was saved', async () => {
  jest.useFakeTimers();
  const { result, finish } = startSharing(() => 'saved');
  await finish();
  expect(result.current.state.status).toBe('saved');
  act(() => jest.runOnlyPendingTimers());
  expect(result.current.state.status).toBe('idle');
  jest.useRealTimers();
});

it('remembers where a failed file was going', async () => {
  const { result, finish } = startSharing(() => {
    throw new Error('No space');
  });
  await finish();
  expect(result.current.state).toEqual({
    status: 'failed',
    destination: 'share',
    message: 'Failed',
  });
});

it.each(['Cancel', 'leaving'])('opens no sheet after %s', async way => {
  const { result, unmount, app, finish, send } = startSharing();
  if (way === 'Cancel') act(() => result.current.cancel());
  else unmount();
  await finish();
  expect(app.watcher.signal?.aborted).toBe(true);
  expect(send).not.toHaveBeenCalled();
});

it('holds the sheet back while the app is locked', async () => {
  const { cover, finish, send } = startSharing();
  await cover(true);
  await finish();
  expect(send).not.toHaveBeenCalled();
  await cover(false);
  expect(send).toHaveBeenCalledTimes(1);
});
