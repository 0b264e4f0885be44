import { i18n } from '@/i18n';

import {
  jpegQuality,
  longestSide,
  type PhotoOrigin,
  withinLimit,
} from './photos.shared';

function chooseFile(origin: PhotoOrigin): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  // Safari reports the choice only to an input that is in the page.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** Drawing it anew also turns it upright and drops its location data. */
async function shrink(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn transparent parts black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: jpegQuality,
  });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function pickPhoto(
  origin: PhotoOrigin,
): Promise<Uint8Array | undefined> {
  const file = await chooseFile(origin);
  if (!file) return undefined;
  return shrink(file).then(withinLimit, (cause: unknown) => {
    throw new Error(i18n.t('errors.photoUnreadable'), { cause });
  });
}
