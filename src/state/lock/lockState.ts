import { NO_TRIES, type Secret, type Tries } from './keeper';

/**
 * `unreadable`: there is a lock record, but it cannot be read.
 * `secretGone`: the keystore has lost the key that checks the PIN.
 * `recovering`: the recovery code was right, and a new PIN opens the app.
 */
export type LockStatus =
  'loading' | 'unreadable' | 'locked' | 'secretGone' | 'recovering' | 'open';

export interface LockState {
  status: LockStatus;
  /** In the background with a PIN set, and perhaps locked on return. */
  away: boolean;
  hasPin: boolean;
  biometricsEnabled: boolean;
  tries: Record<Secret, Tries>;
}

export const LOADING: LockState = {
  status: 'loading',
  away: false,
  hasPin: false,
  biometricsEnabled: false,
  tries: NO_TRIES,
};
