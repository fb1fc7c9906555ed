import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { PhotoTarget } from '../../components/photos/photoTarget';
import { usePhotoListActions } from '../../components/photos/usePhotoList';
import type { CameraHandle } from '../../device/ports';
import { usePorts } from '../../device/PortsContext';
import { getErrorMessage } from '../../store';
import { rethrowWithMessage } from '../../store/UserFacingError';

/** The shutter is available again as soon as a capture ends, while its import continues. */
export function useCameraCapture(target: PhotoTarget) {
  const navigation = useNavigation();
  const { haptics } = usePorts();
  const { addImages } = usePhotoListActions();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Leaving during a capture would abort it, and leaving during an import would hide its error.
  usePreventRemove(pendingCount > 0, () => setIsCloseRequested(true));

  useEffect(() => {
    if (isCloseRequested && pendingCount === 0) navigation.goBack();
  }, [isCloseRequested, navigation, pendingCount]);

  async function takePhoto() {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    setPendingCount((count) => count + 1);
    setIsCloseRequested(target.mode === 'singleDraft');
    setErrorMessage(null);
    try {
      const image = await cameraRef.current
        .takePhoto()
        .catch(rethrowWithMessage('The camera did not take the photo. Try again.'))
        .finally(() => setIsCapturing(false));
      haptics.playTick();
      await addImages([image], target);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsCloseRequested(false);
    }
    setPendingCount((count) => count - 1);
  }

  return {
    cameraRef,
    isShutterBusy: isCapturing || isCloseRequested,
    isSaving: pendingCount > 0,
    errorMessage,
    takePhoto,
  };
}
