import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPort, CameraViewProps } from '../ports';
import { convertPermission } from './convertPermission';

function CameraView({ ref, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return { uri: picture.uri };
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      // The app is locked to portrait. Without this, iOS stores a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraPort = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
  CameraView,
};
