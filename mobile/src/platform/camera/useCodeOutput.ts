import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeKind } from './camera.types';

const shared: TargetBarcodeFormat[] = ['qr-code', 'data-matrix', 'code-128'];

/** Constants, because a new array would rebuild the camera's session. */
const formats: Record<CodeKind, TargetBarcodeFormat[]> = {
  labels: [...shared, 'code-39'],
  products: [...shared, 'ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf'],
};

/** Android: the scanner package, whose model ships inside the app. */
export function useCodeOutput(
  reads: CodeKind,
  onFrame: (codes: string[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: formats[reads],
    onBarcodeScanned: barcodes =>
      onFrame(barcodes.flatMap(({ rawValue }) => rawValue ?? [])),
    // One frame could not be read; the next is on its way.
    onError() {},
  });
}
