import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getStoredPhotoSize, JPEG_QUALITY } from '../photoFormat';

/** Writes the image at `sourceUri` to the cache as an upright JPEG, and returns the new URI. */
export async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // Rendering applies the EXIF orientation, which can swap width and height.
    original = await context.renderAsync();
    resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A 12 MP bitmap holds 48 MB of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}
