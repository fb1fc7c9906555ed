import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../http/HttpError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_MEGAPIXELS = 64;
const MAX_SIDE_PX = 4096;
const THUMBNAIL_SIDE_PX = 400;

// Each image is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Every metadata block that can hold a location. */
function hasTags({ exif, xmp, iptc }: Metadata): boolean {
  return Boolean(exif ?? xmp ?? iptc);
}

/** sharp writes no metadata unless asked to. */
function encodeJpeg(upload: Buffer, maxSidePx: number, quality: number): Promise<Buffer> {
  return sharp(upload, { autoOrient: true, limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6 })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

/** Returns the image and its thumbnail as upright JPEGs without location tags. */
export async function processImage(upload: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  try {
    const metadata = await sharp(upload).metadata();
    if (!ACCEPTED_FORMATS.includes(metadata.format)) {
      throw new Error(`Unsupported image format: ${metadata.format}`);
    }
    // This decodes every pixel, so it also rejects a truncated file.
    const thumbnail = await encodeJpeg(upload, THUMBNAIL_SIDE_PX, 75);
    const isUntaggedJpeg = metadata.format === 'jpeg' && !hasTags(metadata);
    return { full: isUntaggedJpeg ? upload : await encodeJpeg(upload, MAX_SIDE_PX, 88), thumbnail };
  } catch (cause) {
    const message = `This file is not a JPEG, PNG or WebP photo of up to ${MAX_INPUT_MEGAPIXELS} megapixels.`;
    throw new HttpError('invalid_image', message, { cause });
  }
}
