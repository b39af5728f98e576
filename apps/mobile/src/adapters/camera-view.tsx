import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../ports/media';
import { toFileUri } from './file-uri';

export function NativeCameraView({ isActive, onError, ref }: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => toFileUri((await photoOutput.capturePhotoToFile({}, {})).filePath),
  }));
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
