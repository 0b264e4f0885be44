import {
  BarcodeDetector,
  type BarcodeFormat,
  prepareZXingModule,
} from 'barcode-detector/ponyfill';

import type { CodeKind } from './camera.types';

export interface DecodeRequest {
  picture: VideoFrame | ImageBitmap;
  reads: CodeKind;
}

/** Null when the decoder does not work. */
export type DecodeReply = string[] | null;

const wasmUrl: string = require('zxing-wasm/reader/zxing_reader.wasm');

// Left alone, the library would fetch this from a CDN at the first scan.
prepareZXingModule({
  overrides: { locateFile: () => wasmUrl },
  fireImmediately: true,
  // Each `detect` then fails, and that is reported.
}).catch(() => {});

const shared: BarcodeFormat[] = ['qr_code', 'data_matrix', 'code_128'];
const detectors: Record<CodeKind, BarcodeDetector> = {
  labels: new BarcodeDetector({ formats: [...shared, 'code_39'] }),
  products: new BarcodeDetector({
    formats: [...shared, 'ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf'],
  }),
};

self.onmessage = async ({ data, ports }: MessageEvent<DecodeRequest>) => {
  const reply: DecodeReply = await detectors[data.reads]
    .detect(data.picture)
    .then(
      found => found.map(({ rawValue }) => rawValue),
      () => null,
    );
  data.picture.close();
  ports[0]?.postMessage(reply);
};
