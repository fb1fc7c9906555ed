import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from './camera';

function renderCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.CameraView {...props} />);
  return props;
}

test('takePhoto returns the cached picture', async () => {
  const picture = { uri: 'file:///cache/a.jpg', width: 4000, height: 3000 };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  expect(await renderCamera().ref.current.takePhoto()).toEqual({ uri: picture.uri });
});

test('takePhoto rejects when the camera returns nothing', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(undefined);
  await expect(renderCamera().ref.current.takePhoto()).rejects.toThrow('no picture');
});

test('a camera that cannot start reports an error', () => {
  const { onError } = renderCamera();
  screen.UNSAFE_getByType(CameraView).props.onMountError({ message: 'Camera in use' });
  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test('a final refusal gives a denied permission', async () => {
  const refusal = { granted: false, canAskAgain: false };
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(refusal);
  expect(await camera.requestPermission()).toBe('denied');
});
