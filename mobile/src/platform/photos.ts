import { toByteArray } from 'base64-js';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { i18n } from '@/i18n';

import {
  CameraDenied,
  jpegQuality,
  longestSide,
  type PhotoOrigin,
  withinLimit,
} from './photos.shared';

const options = {
  mediaType: 'photo',
  maxWidth: longestSide,
  maxHeight: longestSide,
  quality: jpegQuality,
  // The picker's own file is temporary, so nothing may depend on it.
  includeBase64: true,
  // The server cannot read HEIC.
  assetRepresentationMode: 'compatible',
  // Swiping iOS's default sheet away can make the picker answer twice, which aborts the app.
  presentationStyle: 'overFullScreen',
} as const;

/** A shrunk photo, or undefined if the user changed their mind. */
export async function pickPhoto(
  origin: PhotoOrigin,
): Promise<Uint8Array | undefined> {
  // The picker never asks: without leave, Android refuses and iOS shows a black camera.
  if (origin === 'camera' && !(await VisionCamera.requestCameraPermission())) {
    throw new CameraDenied();
  }
  const launch = origin === 'camera' ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, assets } = await launch(options);
  if (didCancel) return undefined;
  const encoded = assets?.[0]?.base64;
  if (encoded) return withinLimit(toByteArray(encoded));
  throw new Error(
    errorCode === 'camera_unavailable'
      ? i18n.t('errors.noCamera')
      : i18n.t('errors.photoUnreadable'),
  );
}
