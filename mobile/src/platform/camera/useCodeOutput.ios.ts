import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeKind } from './camera.types';

const shared: ScannedObjectType[] = ['qr', 'data-matrix', 'code-128'];

/** Constants, because a new array would rebuild the camera's session. iOS reports UPC-A as EAN-13. */
const types: Record<CodeKind, ScannedObjectType[]> = {
  labels: [...shared, 'code-39'],
  products: [...shared, 'ean-13', 'ean-8', 'upc-e', 'itf-14'],
};

/** iOS reads codes itself, so the scanner package is not linked there. */
export function useCodeOutput(
  reads: CodeKind,
  onFrame: (codes: string[]) => void,
): CameraOutput {
  return useObjectOutput({
    types: types[reads],
    onObjectsScanned: objects =>
      onFrame(
        objects.filter(isScannedCode).flatMap(({ value }) => value ?? []),
      ),
  });
}
