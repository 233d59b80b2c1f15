import { Phone, PIN, PROMPT } from '../../testing/lockedPhone';
import { whileInSystemUi } from './systemUi';

async function unlocked() {
  const phone = await Phone.withPin();
  await phone.lock.enterPin(PIN);
  return phone;
}

function stayAway(phone: Phone, seconds: number, delay: number) {
  phone.lock.leave(delay);
  phone.pass(seconds);
  phone.lock.comeBack();
  return phone.status;
}

describe('the PIN', () => {
  it('covers the app switcher in each run, until it is turned off', async () => {
    const phone = await unlocked();
    expect(phone.device.script.covered).toBe(true);
    await phone.lock.removePin();
    expect(phone.device.script.covered).toBe(false);
    expect(stayAway(phone, 600, 0)).toBe('open');
    await phone.restart();
    expect([phone.status, phone.files.contents.size]).toEqual(['open', 0]);
  });

  it('cannot be replaced or removed while locked', async () => {
    const { lock } = await Phone.withPin();
    await expect(lock.setPin('1111')).rejects.toThrow();
    await expect(lock.changePin('1111')).rejects.toThrow();
    await expect(lock.renewRecoveryCode()).rejects.toThrow();
    await expect(lock.removePin()).rejects.toThrow();
    expect(await lock.enterPin(PIN)).toBe('match');
  });

  it.each(['123', '1234567', '12a4'])('cannot be %s', async pin => {
    const { lock } = await unlocked();
    await expect(lock.changePin(pin)).rejects.toThrow('4 to 6 digits');
  });

  it.each(['before', 'halfway', 'after'] as const)(
    'stays as it was if a change fails %s its write',
    async failure => {
      const phone = await unlocked();
      const coming = [failure];
      phone.files.failure = operation =>
        (operation === 'write' && coming.shift()) || null;
      await expect(phone.lock.changePin('1111')).rejects.toThrow();
      await phone.restart();
      expect(await phone.lock.enterPin(PIN)).toBe('match');
    },
  );

  it('keeps the app shut while its record cannot be read', async () => {
    const phone = await Phone.withPin();
    phone.files.failure = () => 'before';
    await phone.restart();
    expect(phone.status).toBe('unreadable');
    await expect(phone.lock.setPin('1111')).rejects.toThrow();
    phone.files.failure = () => null;
    await phone.lock.load();
    expect(phone.status).toBe('locked');
  });

  it('is erased by a reset, with its wait and its secret', async () => {
    const phone = await Phone.withPin();
    await phone.enterWrongPins(5);
    await phone.lock.erase();
    expect([phone.status, phone.wait, phone.files.contents.size]).toEqual([
      'open',
      0,
      0,
    ]);
    expect(phone.device.script).toMatchObject({
      keystore: 'lost',
      covered: false,
    });
  });
});

describe('recovery', () => {
  it('works during a wait and without the secret, and replaces the code', async () => {
    const phone = await Phone.withPin();
    phone.device.script.keystore = 'lost';
    await phone.lock.enterPin(PIN);
    expect(phone.status).toBe('secretGone');
    await phone.lock.enterRecoveryCode(phone.recoveryCode);
    const newCode = await phone.lock.setPin('135790');
    expect(phone.status).toBe('open');
    await phone.restart();
    expect(await phone.lock.enterPin('135790')).toBe('match');
    await phone.restart();
    await phone.enterWrongPins(5);
    expect(await phone.lock.enterRecoveryCode(phone.recoveryCode)).toBe(
      'wrong',
    );
    expect(await phone.lock.enterRecoveryCode(newCode)).toBe('match');
  });

  it('ends when the app is left, and the code is then still good', async () => {
    const phone = await Phone.withPin();
    await phone.lock.enterRecoveryCode(phone.recoveryCode);
    expect(stayAway(phone, 1, 300)).toBe('locked');
    expect(await phone.lock.enterRecoveryCode(phone.recoveryCode)).toBe(
      'match',
    );
  });
});

describe('leaving the app', () => {
  it.each([
    [0, 0, 'locked'],
    [60, 59, 'open'],
    [60, 61, 'locked'],
    [300, 299, 'open'],
    [300, 301, 'locked'],
  ])(
    'with a delay of %d s, for %d s, leaves it %s',
    async (delay, seconds, status) => {
      expect(stayAway(await unlocked(), seconds, delay)).toBe(status);
    },
  );

  it('locks although the clock was set back meanwhile', async () => {
    const phone = await unlocked();
    phone.lock.leave(60);
    phone.pass(61);
    phone.wall -= 3_600_000;
    phone.lock.comeBack();
    expect(phone.status).toBe('locked');
  });

  it('for one of our own dialogs does not lock, for two minutes', async () => {
    const phone = await unlocked();
    expect(await whileInSystemUi(async () => stayAway(phone, 119, 0))).toBe(
      'open',
    );
    expect(await whileInSystemUi(async () => stayAway(phone, 121, 0))).toBe(
      'locked',
    );
  });

  it('locks again after a dialog has failed, or has never answered', async () => {
    const [first, second] = [await unlocked(), await unlocked()];
    await expect(
      whileInSystemUi(() => Promise.reject(new Error('No camera'))),
    ).rejects.toThrow('No camera');
    expect(stayAway(first, 1, 0)).toBe('locked');
    jest.useFakeTimers();
    void whileInSystemUi(() => new Promise(() => {}));
    jest.runAllTimers();
    jest.useRealTimers();
    expect(stayAway(second, 1, 0)).toBe('locked');
  });
});

describe('biometrics', () => {
  it('need a PIN', async () => {
    const phone = new Phone();
    await phone.restart();
    await expect(phone.lock.enableBiometrics(PROMPT)).rejects.toThrow();
    expect(phone.device.script.biometricsEnabled).toBe(false);
  });

  it('stay off unless the first prompt accepts', async () => {
    const phone = await unlocked();
    phone.device.script.promptVerdict = 'refused';
    await phone.lock.enableBiometrics(PROMPT);
    phone.device.script.promptVerdict = 'accepted';
    await phone.restart();
    await phone.lock.enterBiometrics(PROMPT);
    expect(phone.status).toBe('locked');
  });

  it.each([
    ['accepted', 'open', true],
    ['refused', 'locked', true],
    ['changed', 'locked', false],
  ] as const)(
    'that answer %s leave the app %s',
    async (verdict, status, stayEnabled) => {
      const phone = await unlocked();
      await phone.lock.enableBiometrics(PROMPT);
      await phone.restart();
      phone.device.script.promptVerdict = verdict;
      await phone.lock.enterBiometrics(PROMPT);
      expect(phone.status).toBe(status);
      await phone.restart();
      expect(phone.lock.getState().biometricsEnabled).toBe(stayEnabled);
      expect(await phone.lock.enterPin(PIN)).toBe('match');
    },
  );
});
