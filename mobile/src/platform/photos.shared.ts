import { fromByteArray } from 'base64-js';

import { limits } from '@outlet-link/domain';

import { i18n } from '@/i18n';

export type PhotoOrigin = 'camera' | 'library';

/** Enough to read a date stamp, and quick to send on a weak signal. */
export const longestSide = 1600;
export const jpegQuality = 0.7;

export class CameraDenied extends Error {
  constructor() {
    super(i18n.t('errors.cameraDenied'));
  }
}

/** A picker that cannot shrink a file hands it over as it is. */
export function withinLimit(photo: Uint8Array): Uint8Array {
  if (photo.length <= limits.photoBytes) return photo;
  const megabytes = limits.photoBytes / 2 ** 20;
  throw new Error(i18n.t('errors.photoTooLarge', { megabytes }));
}

/** Image decoders go by the bytes, so the label does no harm to a PNG. */
export function dataUriOf(photo: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(photo)}`;
}
