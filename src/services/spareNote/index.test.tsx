import { NativeModules } from 'react-native';
import { keychain } from '../../testing/nativeModules';

// The library's own JavaScript runs, and finds its native side as it loads.
const native = keychain();
NativeModules.RNKeychainManager = native;
const { spareNote } = require('.');
const { keychainSecret } = require('../secureLock/keychainSecret');

afterEach(() => spareNote.remove());

it('holds the last text until it is removed', async () => {
  expect(await spareNote.read()).toBeNull();
  await spareNote.write('{"tries":1}');
  await spareNote.write('{"tries":2}');
  expect(await spareNote.read()).toBe('{"tries":2}');
  await spareNote.remove();
  expect(await spareNote.read()).toBeNull();
});

it("leaves the PIN's secret alone", async () => {
  const sign = await keychainSecret.create();
  await spareNote.write('{"tries":1}');
  await spareNote.remove();
  const signAgain = await keychainSecret.load();
  expect(await signAgain('2580')).toBe(await sign('2580'));
});

it('stays on this device and needs no prompt', async () => {
  const set = jest.spyOn(native, 'setGenericPasswordForOptions');
  await spareNote.write('{"tries":1}');
  const [options] = set.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');
});

it('rejects if the keychain refuses', async () => {
  jest
    .spyOn(native, 'setGenericPasswordForOptions')
    .mockRejectedValueOnce(new Error('No space left'));
  await expect(spareNote.write('{"tries":2}')).rejects.toThrow('No space');
});
