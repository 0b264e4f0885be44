import sharp from 'sharp';

import { limits } from '@outlet-link/domain';

import { Refusal } from '../../http/refusal';

// Each picture is decoded once, so the cache would only hold memory.
sharp.cache(false);

export const photoTypes = { jpg: 'image/jpeg', webp: 'image/webp' } as const;
export type PhotoSize = 'full' | 'thumb';

const longestSide = { full: 2048, thumb: 400 };

/** Checked before decoding, which keeps sharp's SVG, TIFF and other readers away from uploads. */
// eslint-disable-next-line no-control-regex
const acceptedStart = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;

export const photoTooLarge = (): Refusal =>
  new Refusal(
    'too_large',
    `A photo may be at most ${limits.photoBytes / 1024 / 1024} MB`,
  );

function damaged(): never {
  throw new Refusal('unsupported_media', 'The photo is damaged or cut short');
}

export interface Picture {
  extension: keyof typeof photoTypes;
  /** Upright, in sRGB and with no metadata, so with no location either. */
  encode(): Promise<Record<PhotoSize, Buffer>>;
}

/** Judges by the bytes, never by a name or a declared type. Only `encode` decodes the pixels. */
export async function readPicture(bytes: Buffer): Promise<Picture> {
  if (bytes.length > limits.photoBytes) throw photoTooLarge();
  if (!acceptedStart.test(bytes.toString('latin1', 0, 12))) {
    throw new Refusal(
      'unsupported_media',
      'A photo must be a JPEG, PNG or WebP picture',
    );
  }
  // Cameras write small faults that viewers pass over; only real errors refuse a photo.
  const source = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height, hasAlpha } = await source.metadata().catch(damaged);
  if (width * height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo may be at most ${limits.photoPixels / 1e6} megapixels`,
    );
  }

  const shrink = (image: ReturnType<typeof sharp>, size: PhotoSize) =>
    image
      .autoOrient()
      .resize(longestSide[size], longestSide[size], {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toFormat(hasAlpha ? 'webp' : 'jpeg', { quality: 82 })
      .toBuffer();
  return {
    extension: hasAlpha ? 'webp' : 'jpg',
    async encode() {
      const full = await shrink(source, 'full').catch(damaged);
      return { full, thumb: await shrink(sharp(full), 'thumb') };
    },
  };
}
