import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ViewfinderHandle {
  /** An upright, scaled-down JPEG in base64. Rejects unless the camera is ready. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** False turns the camera off, as it must be in the background and behind the lock. */
  active: boolean;
  /** Whether a photo can be taken now; until the first call it cannot. */
  onReadyChange: (ready: boolean) => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export type CameraOpening =
  /** Show this preview with a shutter button. */
  | { kind: 'viewfinder'; Viewfinder: ComponentType<ViewfinderProps> }
  /** The system's own chooser has already delivered an upright, scaled-down photo. */
  | { kind: 'photo'; jpegBase64: string }
  | { kind: 'cancelled' }
  /** The user refused the camera, and can allow it in the system's settings. */
  | { kind: 'denied' };

export interface ReceiptCamera {
  /**
   * Call straight from a press, as browsers require. It may show a system dialog.
   * Rejects if there is no camera, or the chosen file is not a picture.
   */
  open(): Promise<CameraOpening>;
}
