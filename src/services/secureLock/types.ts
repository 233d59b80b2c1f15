/** All that is stored of a PIN. It is of no use without this device's secret. */
export interface HashedPin {
  pinHash: string;
  pinSalt: string;
}

/** With `secretGone` no PIN can match any more, and only recovery opens the app. */
export type PinVerdict = 'match' | 'wrong' | 'secretGone';

/**
 * `changed`: a finger or face was added or removed since biometrics were
 * enabled, and they stay off until enabled again. `refused`: cancelled, not
 * recognised, locked out or failed. Both fall back to the PIN.
 */
export type BiometricVerdict = 'accepted' | 'refused' | 'changed';

/** The translated words of the system's prompt. */
export interface BiometricPromptText {
  title: string;
  cancel: string;
}

/** The part of the lock that the device's keystore and sensors provide. */
export interface SecureLock {
  /** Hashes with a new salt, keyed by the device's secret, which it creates if there is none. */
  hashPin(pin: string): Promise<HashedPin>;
  /** Rejects if the keystore fails in a way that another try may cure. */
  verifyPin(pin: string, stored: HashedPin): Promise<PinVerdict>;
  /** Whether a finger or face is enrolled and usable. Never rejects. */
  biometricAvailable(): Promise<boolean>;
  /** Trusts the fingers and faces enrolled now, and no later ones. Shows no prompt. */
  enableBiometrics(): Promise<void>;
  disableBiometrics(): Promise<void>;
  /** Never rejects. While the prompt is open, iOS reports the app as inactive. */
  biometricPrompt(text: BiometricPromptText): Promise<BiometricVerdict>;
  /** Removes the secret and the biometric key. */
  erase(): Promise<void>;
  /** Hides the app's content in the app switcher. Lasts until the app quits. */
  coverInSwitcher(covered: boolean): void;
  /**
   * Milliseconds on a clock that the user cannot set and that runs during
   * sleep. Readings compare only within one run of the app.
   */
  steadyNow(): number;
}
