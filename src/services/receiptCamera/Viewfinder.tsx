import { useImperativeHandle, useMemo, type ReactElement } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { takePhoto } from './takePhoto';
import type { ViewfinderProps } from './types';

export function Viewfinder({
  ref,
  active,
  onReadyChange,
  onError,
  style,
}: ViewfinderProps): ReactElement {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [output], [output]);
  useImperativeHandle(ref, () => ({ capture: () => takePhoto(output) }), [
    output,
  ]);

  return (
    <Camera
      device="back"
      isActive={active}
      outputs={outputs}
      // A phone held flat over a table cannot tell which way is up.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={() => onReadyChange(true)}
      onStopped={() => onReadyChange(false)}
      onError={onError}
      style={style}
    />
  );
}
