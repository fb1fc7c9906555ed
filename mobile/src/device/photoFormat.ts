const MAX_PHOTO_SIDE_PX = 2048;

export const JPEG_QUALITY = 0.8;

interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size at which an image is stored. Keeps the aspect ratio and never enlarges. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
