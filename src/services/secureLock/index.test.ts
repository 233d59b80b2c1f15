import type { SecureLock } from './types';

interface Options {
  service: string;
  accessible?: string;
  accessControl?: string;
}

/** A phone's keystore and sensor, as react-native-keychain and our module show them. */
function createPhone(platform: 'android' | 'ios') {
  const items = new Map<
    string,
    Options & { password: string; enrolment: number }
  >();
  const state = {
    readError: null as Error | null,
    enrolment: 1,
    cancels: false,
    keyEnrolment: null as number | null,
  };
  const keychain = {
    ...jest.requireActual(
      '../../../node_modules/react-native-keychain/lib/commonjs/enums',
    ),
    async setGenericPassword(
      _name: string,
      password: string,
      options: Options,
    ) {
      items.set(options.service, {
        ...options,
        password,
        enrolment: state.enrolment,
      });
    },
    async getGenericPassword({ service }: Options) {
      const item = items.get(service);
      if (!item) return false;
      if (state.readError) throw state.readError;
      // Android's library ignores a new enrolment; iOS hides the item.
      if (platform === 'ios' && item.accessControl === 'BiometryCurrentSet') {
        if (item.enrolment !== state.enrolment) return false;
        if (state.cancels) throw new Error('User canceled the operation.');
      }
      return item;
    },
    async resetGenericPassword({ service }: Options) {
      items.delete(service);
      state.readError = null;
    },
    getSupportedBiometryType: async () => (state.enrolment ? 'FaceID' : null),
  };
  const androidKey = {
    isAvailable: async () => state.enrolment > 0,
    create: async () => void (state.keyEnrolment = state.enrolment),
    remove: async () => void (state.keyEnrolment = null),
    async prompt() {
      if (state.keyEnrolment !== state.enrolment) return 'changed';
      return state.cancels ? 'refused' : 'accepted';
    },
  };

  jest.resetModules();
  jest.doMock('react-native-keychain', () => keychain);
  jest.doMock('../../../modules/device-support', () => ({
    BiometricKey: platform === 'android' ? androidKey : null,
  }));
  const lock: SecureLock = require('.').secureLock;
  return { lock, items, state };
}

const words = { title: 'Unlock', cancel: 'Use PIN' };

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test('only the PIN that was set matches, and each hash has its own salt', async () => {
    const { lock } = createPhone(platform);
    const first = await lock.hashPin('0042');
    const second = await lock.hashPin('0042');
    expect(second.pinHash).not.toBe(first.pinHash);
    expect(await lock.verifyPin('0042', first)).toBe('match');
    expect(await lock.verifyPin('0042', second)).toBe('match');
    for (const pin of ['0043', '42', '00420', '']) {
      expect(await lock.verifyPin(pin, first)).toBe('wrong');
    }
  });

  test('the secret stays on this device, and a hash is useless on another', async () => {
    const { lock, items } = createPhone(platform);
    const stored = await lock.hashPin('1234');
    expect([...items.values()]).toMatchObject([
      { accessible: 'AccessibleWhenUnlockedThisDeviceOnly' },
    ]);
    const other = createPhone(platform).lock;
    expect(await other.verifyPin('1234', stored)).toBe('secretGone');
    await other.hashPin('1234');
    expect(await other.verifyPin('1234', stored)).toBe('secretGone');
  });

  test('a passing keystore error is no verdict and costs nothing', async () => {
    const { lock, state } = createPhone(platform);
    const stored = await lock.hashPin('1234');
    state.readError = new Error('User interaction is not allowed.');
    await expect(lock.verifyPin('1234', stored)).rejects.toThrow('not allowed');
    state.readError = null;
    expect(await lock.verifyPin('1234', stored)).toBe('match');
  });

  test('a new PIN can be set even if the old secret can never be read', async () => {
    const { lock, state } = createPhone(platform);
    await lock.hashPin('1234');
    state.readError = new Error('Failed to obtain information about key');
    expect(await lock.verifyPin('5678', await lock.hashPin('5678'))).toBe(
      'match',
    );
  });

  test('biometrics fall back to the PIN when refused, changed or gone', async () => {
    const { lock, state } = createPhone(platform);
    const stored = await lock.hashPin('1234');
    expect(await lock.biometricAvailable()).toBe(true);
    await lock.enableBiometrics();
    expect(await lock.biometricPrompt(words)).toBe('accepted');
    state.cancels = true;
    expect(await lock.biometricPrompt(words)).toBe('refused');
    Object.assign(state, { cancels: false, enrolment: 2 });
    expect(await lock.biometricPrompt(words)).toBe('changed');
    state.enrolment = 0;
    expect(await lock.biometricAvailable()).toBe(false);
    expect(await lock.verifyPin('1234', stored)).toBe('match');
  });

  test('disabling biometrics keeps the PIN, and erasing keeps nothing', async () => {
    const { lock, items, state } = createPhone(platform);
    const stored = await lock.hashPin('1234');
    await lock.enableBiometrics();
    await lock.disableBiometrics();
    expect(await lock.biometricPrompt(words)).toBe('changed');
    expect(await lock.verifyPin('1234', stored)).toBe('match');
    await lock.enableBiometrics();
    await lock.erase();
    expect([items.size, state.keyEnrolment]).toEqual([0, null]);
  });
});

test("Android's lost key is known by the message in the library's source", async () => {
  const source = require('node:fs').readFileSync(
    'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageBase.kt',
    'utf8',
  );
  const message = /AEADBadTagException ->[^"]*"([^"]+)"/.exec(source)?.[1];
  const { lock, state } = createPhone('android');
  const stored = await lock.hashPin('1234');
  state.readError = new Error(message);
  expect(await lock.verifyPin('1234', stored)).toBe('secretGone');
});
