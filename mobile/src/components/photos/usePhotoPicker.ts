import type { TemporaryImage } from '../../device/ports';
import { usePorts } from '../../device/PortsContext';
import { useLocalValueActions } from '../../store';
import { rethrowWithMessage } from '../../store/UserFacingError';
import { photoTargetSchema, type PhotoTarget } from './photoTarget';
import { usePhotoListActions } from './usePhotoList';

/** Set while the picker is open, because Android can kill the app behind it. */
const PICKER_TARGET = { key: 'photoPickerTarget', schema: photoTargetSchema };

export function usePhotoPicker() {
  const { photoPicker } = usePorts();
  const { addImages } = usePhotoListActions();
  const pickerTarget = useLocalValueActions(PICKER_TARGET);

  async function addSelection(selection: Promise<TemporaryImage[]>, target: PhotoTarget) {
    const images = await selection.catch(
      rethrowWithMessage('The photos could not be read from your library. Choose them again.'),
    );
    await Promise.all([pickerTarget.setValue(null), addImages(images, target)]);
  }

  async function pickPhotos(target: PhotoTarget) {
    await pickerTarget.setValue(target);
    await addSelection(photoPicker.pickImages(), target);
  }

  /** Adds the selection of a picker that was open when the app was killed. */
  async function recoverPickedPhotos() {
    const target = pickerTarget.getValue();
    if (target) await addSelection(photoPicker.getPendingImages(), target);
  }

  return { pickPhotos, recoverPickedPhotos };
}
