import type { PinVerdict } from '../../services/secureLock/types';
import type { Credentials, RecordFiles } from './recordFiles';
import { type StoredTries, waitAfter, waitLeft } from './waits';

export type Secret = 'pin' | 'recovery';

/** `waiting`: not checked, as a wait is running. `failed`: the keystore gave no answer. */
export type Verdict = PinVerdict | 'waiting' | 'failed';

export interface Tries {
  failed: number;
  /** On the steady clock, so that setting the time changes nothing while the app runs. */
  waitEndsAt: number;
}

export interface Clocks {
  wall: () => number;
  steady: () => number;
}

export const NO_TRIES: Record<Secret, Tries> = {
  pin: { failed: 0, waitEndsAt: 0 },
  recovery: { failed: 0, waitEndsAt: 0 },
};

/** Holds the credentials and counts wrong tries, in memory and on disk. Calls must not overlap. */
export class Keeper {
  credentials: Credentials | null = null;
  tries = NO_TRIES;
  private unsaved = false;

  constructor(
    private readonly files: RecordFiles,
    private readonly clocks: Clocks,
  ) {}

  async load(): Promise<void> {
    const record = await this.files.read();
    this.credentials = record?.credentials ?? null;
    this.tries = record
      ? {
          pin: this.resumed(record.tries.pin),
          recovery: this.resumed(record.tries.recovery),
        }
      : NO_TRIES;
    await this.resave();
  }

  /** The try is stored before it is checked, so that quitting the app does not take it back. */
  async attempt(
    secret: Secret,
    check: (credentials: Credentials) => Promise<PinVerdict>,
  ): Promise<Verdict> {
    const { credentials, tries } = this;
    const now = this.clocks.steady();
    if (!credentials) {
      return 'failed';
    }
    if (now < tries[secret].waitEndsAt) {
      return 'waiting';
    }
    const failed = tries[secret].failed + 1;
    const counted = { failed, waitEndsAt: now + waitAfter(failed) };
    await this.remember(credentials, { ...tries, [secret]: counted });
    const verdict = await check(credentials).catch((): Verdict => 'failed');
    if (verdict !== 'wrong') {
      // A try that got no answer told nobody anything, and is given back.
      await this.remember(credentials, verdict === 'match' ? NO_TRIES : tries);
    }
    return verdict;
  }

  /** A change that holds only if it is stored. Rejects, with nothing changed, if it is not. */
  async commit(credentials: Credentials | null): Promise<void> {
    try {
      await this.store(credentials, this.tries);
    } catch (error) {
      // A write can fail after it has taken effect.
      await this.remember(this.credentials, this.tries);
      throw error;
    }
    this.credentials = credentials;
    this.tries = credentials ? this.tries : NO_TRIES;
  }

  /** A change that holds for this run even if it cannot be stored. */
  async remember(
    credentials: Credentials | null,
    tries: Record<Secret, Tries>,
  ): Promise<void> {
    this.credentials = credentials;
    this.tries = tries;
    this.unsaved = await this.store(credentials, tries).then(
      () => false,
      () => true,
    );
  }

  /** Makes up for a failed write, and restates waits by the wall clock, which may have been set. */
  async resave(): Promise<void> {
    const hasWaited = Object.values(this.tries).some(
      ({ failed }) => waitAfter(failed) > 0,
    );
    if (this.unsaved || hasWaited) {
      await this.remember(this.credentials, this.tries);
    }
  }

  private store(
    credentials: Credentials | null,
    { pin, recovery }: Record<Secret, Tries>,
  ): Promise<void> {
    const tries = { pin: this.stored(pin), recovery: this.stored(recovery) };
    return credentials
      ? this.files.write({ credentials, tries })
      : this.files.remove();
  }

  private stored({ failed, waitEndsAt }: Tries): StoredTries {
    const left = waitEndsAt - this.clocks.steady();
    const end = new Date(this.clocks.wall() + left);
    return {
      failedAttempts: failed,
      lockedUntil: left > 0 ? end.toISOString() : null,
    };
  }

  private resumed(tries: StoredTries): Tries {
    return {
      failed: tries.failedAttempts,
      waitEndsAt: this.clocks.steady() + waitLeft(tries, this.clocks.wall()),
    };
  }
}
