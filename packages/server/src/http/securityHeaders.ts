import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import helmet from 'helmet';

const contentPolicy = {
  defaultSrc: ["'self'"],
  // SQLite and the barcode reader are WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const sample = new ServerResponse(new IncomingMessage(new Socket()));
helmet({
  contentSecurityPolicy: { useDefaults: false, directives: contentPolicy },
  xFrameOptions: { action: 'deny' },
})(sample.req, sample, () => {});

/** They are the same for every reply, so helmet works them out once. */
export const securityHeaders = sample.getHeaders();
