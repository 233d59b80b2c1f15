import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type { ReceiptCamera } from './types';
import { Viewfinder } from './Viewfinder';

export const receiptCamera: ReceiptCamera = {
  async open() {
    // Only the request's answer counts. Android's status stays "not-determined" after a
    // first refusal, and says "denied" for a dialog that was merely dismissed.
    const allowed =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    if (!allowed) return { kind: 'denied' };
    if (!(await getDefaultCameraDevice('back'))) {
      throw new Error('This device has no back camera');
    }
    return { kind: 'viewfinder', Viewfinder };
  },
};
