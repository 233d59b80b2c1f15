import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { receiptCamera } from '.';
import type { ViewfinderHandle } from './types';
import { Viewfinder } from './Viewfinder';

interface CameraProps {
  isActive: boolean;
  outputs: unknown[];
  onStarted(): void;
  onStopped(): void;
}

function freshPhone() {
  return {
    status: 'not-determined',
    allows: true,
    requests: 0,
    hasCamera: true,
    sensor: { width: 3024, height: 4032 },
    started: false,
    undisposedPhotos: 0,
    failAt: '',
    files: new Map<string, string>(),
  };
}

let mockPhone = freshPhone();
let mockCamera: CameraProps;

function mockStep(name: string) {
  if (mockPhone.failAt === name) throw new Error(`${name} failed`);
}

function mockImage(width: number, height: number) {
  return {
    width,
    height,
    resizeAsync: async (w: number, h: number) => mockImage(w, h),
    async saveToTemporaryFileAsync(format: string, quality: number) {
      const path = `/tmp/image.${format}`;
      mockPhone.files.set(path, `${format} ${width}x${height} at ${quality}`);
      return path;
    },
  };
}

const mockOutput = {
  async capturePhoto() {
    if (!mockPhone.started || !mockCamera.outputs.includes(mockOutput)) {
      throw new Error('Not attached to a running camera');
    }
    mockPhone.undisposedPhotos++;
    return {
      async toImageAsync() {
        mockStep('decode');
        return mockImage(mockPhone.sensor.width, mockPhone.sensor.height);
      },
      dispose: () => mockPhone.undisposedPhotos--,
    };
  },
};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockPhone.status;
    },
    // As on Android, a first refusal leaves the status as it was.
    async requestCameraPermission() {
      mockPhone.requests++;
      if (mockPhone.allows) mockPhone.status = 'authorized';
      return mockPhone.allows;
    },
  },
  getDefaultCameraDevice: async () => (mockPhone.hasCamera ? {} : undefined),
  usePhotoOutput: () => mockOutput,
  Camera(props: CameraProps) {
    mockCamera = props;
    return null;
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  async readFile(path: string, encoding: string) {
    mockStep('read');
    const content = mockPhone.files.get(path) ?? '';
    return encoding === 'base64' ? btoa(content) : content;
  },
  unlink: async (path: string) => mockPhone.files.delete(path),
}));

beforeEach(() => {
  mockPhone = freshPhone();
});

describe('opening the camera', () => {
  it('asks once, then offers the viewfinder', async () => {
    await receiptCamera.open();
    expect(await receiptCamera.open()).toEqual({
      kind: 'viewfinder',
      Viewfinder,
    });
    expect(mockPhone.requests).toBe(1);
  });

  it('reports a first refusal, which the status does not show', async () => {
    mockPhone.allows = false;
    expect(await receiptCamera.open()).toEqual({ kind: 'denied' });
  });

  it('asks again after a dismissed dialog was recorded as denied', async () => {
    mockPhone.status = 'denied';
    expect(await receiptCamera.open()).toMatchObject({ kind: 'viewfinder' });
  });

  it('fails on a device without a camera', async () => {
    mockPhone.hasCamera = false;
    await expect(receiptCamera.open()).rejects.toThrow('no back camera');
  });
});

describe('the viewfinder', () => {
  function showStarted() {
    const ref = createRef<ViewfinderHandle>();
    const onReadyChange = jest.fn();
    render(
      <Viewfinder
        ref={ref}
        active
        onReadyChange={onReadyChange}
        onError={jest.fn()}
      />,
    );
    mockPhone.started = mockCamera.isActive;
    act(() => mockCamera.onStarted());
    return { capture: () => ref.current!.capture(), onReadyChange };
  }

  it('is ready from when the camera starts until it stops', () => {
    const { onReadyChange } = showStarted();
    act(() => mockCamera.onStopped());
    expect(onReadyChange.mock.calls).toEqual([[true], [false]]);
  });

  it.each([
    [3024, 4032, 'jpg 1500x2000 at 70'],
    [4000, 2251, 'jpg 2000x1126 at 70'],
    [480, 640, 'jpg 480x640 at 70'],
  ])('keeps a %i by %i photo as %s', async (width, height, expected) => {
    mockPhone.sensor = { width, height };
    expect(atob(await showStarted().capture())).toBe(expected);
    expect(mockPhone.files.size + mockPhone.undisposedPhotos).toBe(0);
  });

  it.each(['decode', 'read'])(
    'leaves nothing when the %s fails',
    async step => {
      mockPhone.failAt = step;
      await expect(showStarted().capture()).rejects.toThrow(`${step} failed`);
      expect(mockPhone.files.size + mockPhone.undisposedPhotos).toBe(0);
    },
  );
});
