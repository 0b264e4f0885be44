import type { CodeKind } from './camera.types';
import type { DecodeReply, DecodeRequest } from './decoderWorker';

interface Decoder {
  worker: Worker;
  /** Settles if the worker's script could not be fetched or run. */
  broken: Promise<null>;
}

let decoder: Decoder | undefined;

/** In a worker, so that neither its start nor a frame ever holds up a screen. */
export function startDecoder(): Decoder {
  if (decoder) return decoder;
  const worker = new Worker(new URL('./decoderWorker', window.location.href));
  const broken = new Promise<null>(resolve => {
    worker.onerror = () => resolve(null);
  });
  return (decoder = { worker, broken });
}

export async function decode(
  video: HTMLVideoElement,
  reads: CodeKind,
): Promise<string[]> {
  const { worker, broken } = startDecoder();
  // A VideoFrame is handed over without a copy, but Firefox on Android has none.
  const picture =
    'VideoFrame' in globalThis
      ? new VideoFrame(video)
      : await createImageBitmap(video);
  const { port1, port2 } = new MessageChannel();
  const reply = new Promise<DecodeReply>(resolve => {
    port1.onmessage = ({ data }: MessageEvent<DecodeReply>) => resolve(data);
  });
  const request: DecodeRequest = { picture, reads };
  worker.postMessage(request, [picture, port2]);
  const codes = await Promise.race([reply, broken]);
  port1.close();
  if (codes) return codes;
  // The next attempt starts afresh, perhaps with a connection.
  worker.terminate();
  decoder = undefined;
  throw new Error('The barcode decoder did not load');
}
