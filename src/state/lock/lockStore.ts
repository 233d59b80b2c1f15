import type {
  BiometricPromptText,
  BiometricVerdict,
  SecureLock,
} from '../../services/secureLock/types';
import { createQueue } from '../queue';
import { Keeper, NO_TRIES, type Secret, type Verdict } from './keeper';
import { LOADING, type LockState } from './lockState';
import { isPin } from './pin';
import type { Credentials, RecordFiles } from './recordFiles';
import {
  createRecoveryCode,
  hashRecoveryCode,
  matchesRecoveryCode,
} from './recoveryCode';
import { isInSystemUi, SYSTEM_UI_LIMIT_MS, whileInSystemUi } from './systemUi';

/** Whether the app is locked, and all that changes it. A change that cannot be stored rejects. */
export class LockStore {
  private state = LOADING;
  private lockAfter: number | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly queue = createQueue();
  private readonly keeper: Keeper;

  constructor(
    files: RecordFiles,
    private readonly device: SecureLock,
    wall: () => number,
  ) {
    this.keeper = new Keeper(files, { wall, steady: device.steadyNow });
  }

  getState = (): LockState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  secondsToWait(secret: Secret): number {
    const left = this.state.tries[secret].waitEndsAt - this.device.steadyNow();
    return Math.max(Math.ceil(left / 1000), 0);
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.keeper.load();
        this.publish({ status: this.keeper.credentials ? 'locked' : 'open' });
      } catch {
        this.publish({ status: 'unreadable' });
      }
    });
  }

  /** Android can close the app's screens and keep its memory. The next start must begin locked. */
  unload(): void {
    this.lockAfter = null;
    this.update({ status: 'loading', away: false });
  }

  /** Opens the app on a match. Settings ask through it too, so all wrong tries share one count. */
  enterPin(pin: string): Promise<Verdict> {
    return this.inTurn(async () => {
      const verdict = await this.keeper.attempt('pin', credentials =>
        this.device.verifyPin(pin, credentials),
      );
      if (verdict === 'match' || verdict === 'secretGone') {
        this.publish({ status: verdict === 'match' ? 'open' : 'secretGone' });
      }
      return verdict;
    });
  }

  enterRecoveryCode(code: string): Promise<Verdict> {
    return this.inTurn(async () => {
      const verdict = await this.keeper.attempt('recovery', async hashed =>
        matchesRecoveryCode(code, hashed) ? 'match' : 'wrong',
      );
      this.publish(verdict === 'match' ? { status: 'recovering' } : {});
      return verdict;
    });
  }

  async enterBiometrics(text: BiometricPromptText): Promise<BiometricVerdict> {
    const verdict = this.state.biometricsEnabled
      ? await this.prompt(text)
      : 'refused';
    await this.inTurn(async () => {
      const { credentials, tries } = this.keeper;
      if (credentials && verdict === 'accepted') {
        await this.keeper.remember(credentials, NO_TRIES);
        this.publish({ status: 'open' });
      } else if (credentials && verdict === 'changed') {
        const withoutThem = { ...credentials, biometricsEnabled: false };
        await this.keeper.remember(withoutThem, tries);
      }
    });
    return verdict;
  }

  /** Sets the first PIN, or a new one after recovery. Resolves with a new recovery code. */
  setPin(pin: string): Promise<string> {
    return this.inTurn(async () => {
      const { status, hasPin, biometricsEnabled } = this.state;
      if (status !== (hasPin ? 'recovering' : 'open')) {
        throw new Error('A PIN cannot be set now');
      }
      const code = createRecoveryCode();
      const hashes = { ...(await this.hash(pin)), ...hashRecoveryCode(code) };
      await this.keeper.commit({ ...hashes, biometricsEnabled });
      this.publish({ status: 'open' });
      return code;
    });
  }

  changePin(pin: string): Promise<void> {
    return this.amend(async old => ({ ...old, ...(await this.hash(pin)) }));
  }

  async renewRecoveryCode(): Promise<string> {
    const code = createRecoveryCode();
    await this.amend(async old => ({ ...old, ...hashRecoveryCode(code) }));
    return code;
  }

  async removePin(): Promise<void> {
    await this.amend(async () => null);
    await this.inTurn(() => this.eraseKeys());
  }

  /** They stay off unless the prompt then accepts the user. */
  enableBiometrics(text: BiometricPromptText): Promise<void> {
    return this.amend(async old => {
      await this.device.enableBiometrics();
      const verdict = await this.prompt(text);
      return { ...old, biometricsEnabled: verdict === 'accepted' };
    });
  }

  async disableBiometrics(): Promise<void> {
    await this.amend(async old => ({ ...old, biometricsEnabled: false }));
    await this.device.disableBiometrics();
  }

  /** Removes the lock without a PIN. Only for a reset, once the data is gone. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.keeper.commit(null);
      await this.eraseKeys();
      this.publish({ status: 'open' });
    });
  }

  /** Goes back to asking for the PIN. */
  lock(): void {
    this.update({ status: 'locked' });
  }

  leave(delaySec: number): void {
    const isExempt = isInSystemUi();
    const allowed = Math.max(
      delaySec * 1000,
      isExempt ? SYSTEM_UI_LIMIT_MS : 0,
    );
    // Timers stop in the background, so the time is compared on return.
    this.lockAfter ??= this.device.steadyNow() + allowed;
    this.update({ away: this.state.hasPin && !isExempt });
    if (this.state.status === 'recovering') {
      this.lock();
    }
    void this.inTurn(() => this.keeper.resave());
  }

  comeBack(): void {
    const isOverdue = this.device.steadyNow() >= (this.lockAfter ?? Infinity);
    const { hasPin, status } = this.state;
    if (isOverdue && hasPin && status !== 'secretGone') {
      this.lock();
    }
    this.lockAfter = null;
    this.update({ away: false });
    void this.inTurn(() => this.keeper.resave());
  }

  /** A key that is left over opens nothing, so a failing keystore must not hold things up. */
  private eraseKeys(): Promise<void> {
    return this.device.erase().catch(() => undefined);
  }

  private prompt(text: BiometricPromptText): Promise<BiometricVerdict> {
    return whileInSystemUi(() => this.device.biometricPrompt(text));
  }

  private hash(pin: string): ReturnType<SecureLock['hashPin']> {
    return isPin(pin)
      ? this.device.hashPin(pin)
      : Promise.reject(new Error('A PIN has 4 to 6 digits'));
  }

  private amend(
    change: (old: Credentials) => Promise<Credentials | null>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const { credentials } = this.keeper;
      if (!credentials || this.state.status !== 'open') {
        throw new Error('The lock cannot be changed now');
      }
      await this.keeper.commit(await change(credentials));
    });
  }

  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue(() => job().finally(() => this.publish({})));
  }

  /** Shows the keeper's state only between jobs, so a try that is being checked brings no wait yet. */
  private publish(change: Partial<LockState>): void {
    const { credentials, tries } = this.keeper;
    const hasPin = credentials !== null;
    if (hasPin !== this.state.hasPin) {
      this.device.coverInSwitcher(hasPin);
    }
    const biometricsEnabled = credentials?.biometricsEnabled ?? false;
    this.update({ ...change, hasPin, biometricsEnabled, tries });
  }

  private update(change: Partial<LockState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach(listener => listener());
  }
}
