import fc from 'fast-check';
import { Phone, PIN } from '../../testing/lockedPhone';

const YEAR_MS = 365 * 86_400_000;

it('refuses even the right PIN for 30 s after five wrong ones, across a restart', async () => {
  const phone = await Phone.withPin();
  await phone.enterWrongPins(4);
  expect(phone.wait).toBe(0);
  await phone.enterWrongPins(1);
  expect(phone.wait).toBe(30);
  phone.pass(10);
  await phone.restart();
  expect(phone.wait).toBe(20);
  expect(await phone.lock.enterPin(PIN)).toBe('waiting');
  await phone.enterWrongPins(1);
  expect(phone.wait).toBe(60);
  phone.pass(60);
  expect(await phone.lock.enterPin(PIN)).toBe('match');
  await phone.restart();
  await phone.enterWrongPins(4);
  expect(phone.wait).toBe(0);
});

it('counts a try although the app quits while it is checked', async () => {
  const phone = await Phone.withPin();
  await phone.enterWrongPins(4);
  phone.device.verifyPin = () => new Promise(() => {});
  void phone.lock.enterPin('0000');
  await phone.restart();
  expect(phone.wait).toBe(30);
});

it('checks no more than five of many tries made at once', async () => {
  const { lock } = await Phone.withPin();
  const tries = [...Array(5).fill('0000'), PIN].map(pin => lock.enterPin(pin));
  expect((await Promise.all(tries)).slice(4)).toEqual(['wrong', 'waiting']);
});

it('never shows a wait for a right fifth try', async () => {
  const phone = await Phone.withPin();
  await phone.enterWrongPins(4);
  const waits = new Set();
  phone.lock.subscribe(() => waits.add(phone.wait));
  await phone.lock.enterPin(PIN);
  expect(waits).toEqual(new Set([0]));
});

it('gives back a try that the keystore did not answer', async () => {
  const phone = await Phone.withPin();
  await phone.enterWrongPins(4);
  phone.device.script.keystore = 'failing';
  expect(await phone.lock.enterPin(PIN)).toBe('failed');
  await phone.restart();
  expect(phone.lock.getState().tries.pin.failed).toBe(4);
});

it('keeps counting across restarts on a full disk, until the right PIN', async () => {
  const phone = await Phone.withPin();
  phone.files.failure = operation => (operation === 'write' ? 'halfway' : null);
  for (let made = 0; made < 5; made++) {
    await phone.enterWrongPins(1);
    await phone.restart();
  }
  expect(phone.wait).toBe(30);
  phone.pass(30);
  expect(await phone.lock.enterPin(PIN)).toBe('match');
  await phone.restart();
  expect(phone.lock.getState().tries.pin.failed).toBe(0);
});

it('drops the count of a full disk once the files are written again', async () => {
  const phone = await Phone.withPin();
  phone.files.failure = operation => (operation === 'write' ? 'before' : null);
  await phone.enterWrongPins(4);
  phone.files.failure = () => null;
  await phone.lock.enterPin(PIN);
  await phone.restart();
  expect(phone.lock.getState().tries.pin.failed).toBe(0);
  await phone.lock.erase();
  expect(await phone.note.read()).toBeNull();
});

it('counts in memory when nothing can be written, and stores the count once it can', async () => {
  const phone = await Phone.withPin();
  phone.note.write = () => Promise.reject(new Error('Full too'));
  phone.files.failure = operation => (operation === 'write' ? 'halfway' : null);
  await phone.enterWrongPins(5);
  expect(phone.wait).toBe(30);
  phone.files.failure = () => null;
  phone.lock.leave(0);
  await phone.restart();
  expect(phone.wait).toBe(30);
});

it('opens to the right PIN on a full disk', async () => {
  const phone = await Phone.withPin();
  phone.files.failure = operation => (operation === 'write' ? 'before' : null);
  await phone.lock.enterPin(PIN);
  expect(phone.status).toBe('open');
});

it.each([YEAR_MS, -YEAR_MS])(
  'ignores a clock moved by %d ms while it runs',
  async shift => {
    const phone = await Phone.withPin();
    await phone.enterWrongPins(5);
    phone.lock.leave(0);
    phone.pass(10);
    phone.wall += shift;
    phone.lock.comeBack();
    expect(phone.wait).toBe(20);
    await phone.restart();
    expect(phone.wait).toBe(20);
  },
);

it('serves a wait once, however far the clock went back between runs', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 5, max: 12 }),
      fc.nat(30),
      fc.integer({ min: 0, max: YEAR_MS }),
      async (tries, served, setBack) => {
        const phone = await Phone.withPin();
        await phone.enterWrongPins(tries);
        const whole = phone.wait;
        phone.pass(served);
        phone.wall -= setBack;
        await phone.restart();
        expect(phone.wait).toBeGreaterThanOrEqual(whole - served);
        expect(phone.wait).toBeLessThanOrEqual(whole);
        phone.pass(phone.wait);
        await phone.restart();
        expect(phone.wait).toBe(0);
      },
    ),
    { numRuns: 30 },
  );
});

it('throttles recovery apart from the PIN', async () => {
  const phone = await Phone.withPin();
  for (let made = 0; made < 5; made++) {
    await phone.lock.enterRecoveryCode('AAAA AAAA AAAA');
  }
  await phone.restart();
  expect([phone.lock.secondsToWait('recovery'), phone.wait]).toEqual([30, 0]);
  expect(await phone.lock.enterRecoveryCode(phone.recoveryCode)).toBe(
    'waiting',
  );
});
