import { HttpStatus } from '@nestjs/common';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 2048;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function throwUnsupportedImage(): never {
  const message = 'file must be a complete JPEG, PNG or WebP image';
  throw new ApiError(HttpStatus.UNSUPPORTED_MEDIA_TYPE, 'unsupported_image', message);
}

/** Decodes upload and returns it as an upright JPEG with no metadata. */
export async function normalizePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throwUnsupportedImage();
  // metadata() reads only the header, so an oversized image is refused before it is decoded.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`;
    throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, 'payload_too_large', message);
  }
  // Phone cameras write JPEG files with harmless warnings, which the default failOn would refuse.
  return sharp(upload, { failOn: 'error', autoOrient: true })
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(throwUnsupportedImage);
}
