import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { BiometricKey } from '../../../modules/device-support';

const service = 'app.offlinebudgetplanner.biometrics';

/**
 * What our native module does on Android, done on iOS by a keychain item that
 * opens only to the present enrolment. Its content does not matter.
 */
export const keychainBiometricKey: NonNullable<typeof BiometricKey> = {
  isAvailable: async () => (await getSupportedBiometryType()) !== null,

  async create() {
    await setGenericPassword('biometrics', 'enabled', {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    });
  },

  async remove() {
    await resetGenericPassword({ service });
  },

  async prompt(title, cancel) {
    const item = await getGenericPassword({
      service,
      authenticationPrompt: { title, cancel },
    });
    return item ? 'accepted' : 'changed';
  },
};
