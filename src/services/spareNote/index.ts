import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SpareNote } from './types';

const service = 'app.offlinebudgetplanner.spare-note';

export const spareNote: SpareNote = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(text) {
    await setGenericPassword('note', text, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove() {
    await resetGenericPassword({ service });
  },
};
