import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPickerPort, TemporaryImage } from '../ports';

function getImages({ assets }: ImagePickerResult): TemporaryImage[] {
  return (assets ?? []).map(({ uri }) => ({ uri }));
}

export const photoPicker: PhotoPickerPort = {
  pickImages: () =>
    launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }).then(
      getImages,
    ),
  async getPendingImages() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
    return getImages(result);
  },
};
