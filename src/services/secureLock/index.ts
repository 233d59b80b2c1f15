import { BiometricKey, DeviceSupport } from '../../../modules/device-support';
import { keychainBiometricKey } from './keychainBiometricKey';
import { keychainSecret, removeKeychainSecret } from './keychainSecret';
import { pinHashing } from './pinHashing';
import type { SecureLock } from './types';

// On Android the keychain library's key survives a new fingerprint, so we use our own.
const biometricKey = BiometricKey ?? keychainBiometricKey;

export const secureLock: SecureLock = {
  ...pinHashing(keychainSecret),
  biometricAvailable: () => biometricKey.isAvailable().catch(() => false),
  enableBiometrics: () => biometricKey.create(),
  disableBiometrics: () => biometricKey.remove(),
  biometricPrompt: ({ title, cancel }) =>
    biometricKey.prompt(title, cancel).catch(() => 'refused'),
  async erase() {
    await Promise.all([removeKeychainSecret(), biometricKey.remove()]);
  },
  coverInSwitcher: covered => DeviceSupport.coverInSwitcher(covered),
  steadyNow: () => DeviceSupport.steadyNow(),
};
