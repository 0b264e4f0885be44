import { PassThrough } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import {
  api,
  type ImportLine,
  importSizeRefusal,
  limits,
} from '@outlet-link/domain';

import { problemFor } from '../../http/problems';
import { Refusal } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { photoTooLarge } from '../media/picture';
import { previewPhoto, savePhoto } from '../media/store';
import { runImport } from './runImport';

const progressEveryMs = 100;

const rawBody =
  (mostBytes: number, tooLarge: () => Refusal) =>
  async ({ request }: { request: FastifyRequest }) => {
    if (/json|multipart/.test(request.headers['content-type'] ?? '')) {
      throw new Refusal(
        'unsupported_media',
        'Send the file itself as the body, as application/octet-stream.',
      );
    }
    if (Number(request.headers['content-length']) > mostBytes) throw tooLarge();
    const chunks: Buffer[] = [];
    let size = 0;
    try {
      for await (const chunk of request.raw.iterator({
        destroyOnReturn: false,
      })) {
        if ((size += chunk.length) > mostBytes) break;
        chunks.push(chunk);
      }
    } catch {
      throw new Refusal('malformed_request', 'The upload was cut short.');
    }
    if (size > mostBytes) throw tooLarge();
    return { bytes: Buffer.concat(chunks) };
  };

// Running an import twice changes nothing more, and its report may hold passwords, so no reply is kept.
const importing = {
  access: ['back_office'],
  replay: 'never',
  upload: rawBody(
    limits.importBytes,
    () => new Refusal('too_large', importSizeRefusal),
  ),
} as const;

/** Nobody would see the report, or the passwords in it. */
function stopIfCallerLeft(reply: FastifyReply) {
  if (reply.raw.destroyed) {
    throw new Refusal('malformed_request', 'The caller hung up.');
  }
}

const importWithProgress = route(api.importTableWithProgress, {
  ...importing,
  async handle({ params, query, upload, request, reply, ...services }) {
    const lines = new PassThrough();
    const send = (line: ImportLine) => lines.write(`${JSON.stringify(line)}\n`);
    let sent = { step: '', at: 0 };
    void runImport(services, params.kind, upload.bytes, {
      dryRun: query.dryRun,
      progress(progress) {
        stopIfCallerLeft(reply);
        const at = performance.now();
        if (progress.step === sent.step && at - sent.at < progressEveryMs)
          return;
        sent = { step: progress.step, at };
        send({ progress });
      },
    })
      .then(
        report => send({ report }),
        error => send({ problem: problemFor(error, request) }),
      )
      .finally(() => lines.end());
    reply.type(api.importTableWithProgress.produces);
    return lines;
  },
});

export const imports: Feature = {
  routes: [
    importWithProgress,
    route(api.importTable, {
      ...importing,
      handle: ({ params, query, upload, reply, ...services }) =>
        runImport(services, params.kind, upload.bytes, {
          dryRun: query.dryRun,
          progress: () => stopIfCallerLeft(reply),
        }),
    }),
    route(api.importPhotos, {
      ...importing,
      handle: ({ query, upload, ...services }) =>
        runImport(services, 'photos', upload.bytes, query),
    }),
    route(api.uploadProductPhoto, {
      ...importing,
      upload: rawBody(limits.photoBytes, photoTooLarge),
      handle: async ({ query, upload: { bytes }, settings }) => ({
        path: await (query.dryRun
          ? previewPhoto(bytes, 'product')
          : savePhoto(settings.photoDir, bytes, 'product')),
      }),
    }),
  ],
};
