import type { FastifyRequest } from 'fastify';

import { limits } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Caller } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { photoTooLarge } from './picture';

/** Room for the form's boundaries and part headers. */
const formOverhead = 64 * 1024;

/** The bytes of a form's first file, whatever its field is called. */
export async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  if (
    Number(request.headers['content-length']) >
    limits.photoBytes + formOverhead
  ) {
    throw photoTooLarge();
  }
  if (!request.isMultipart()) {
    throw new Refusal(
      'unsupported_media',
      'Send the photo as multipart/form-data.',
    );
  }
  const part = await request
    .file({ limits: { fields: 10, fieldSize: 1024 } })
    .then(async found => found && { ...found, bytes: await found.toBuffer() })
    .catch((error: { code?: string }) => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? photoTooLarge()
        : new Refusal(
            'malformed_request',
            'The upload is cut short or is not a valid form.',
          );
    });
  if (!part) throw new Refusal('invalid_request', 'The form holds no file.');
  // `toBuffer` overlooks a cut that falls between two chunks.
  if (part.file.truncated) throw photoTooLarge();
  return part.bytes;
}

/** Lets the location's write-offs name a photo that `savePhoto` has stored for it. */
export async function recordUpload(
  db: Db,
  path: string,
  locationId: string,
  now: Date,
): Promise<void> {
  await db.query(
    'insert into uploads (path, location_id, created_at) values ($1, $2, $3) on conflict do nothing',
    [path, locationId, now],
  );
}

/** A write-off's photo is for its outlet, that outlet's DC, the DC it had at the time, and the back office. */
export async function maySeeUpload(
  db: Db,
  caller: Caller,
  path: string,
): Promise<boolean> {
  if (caller.kind !== 'outlet' && caller.kind !== 'dc_manager')
    return caller.kind === 'back_office';
  const found = await db.query(
    `select from uploads u join locations l on l.id = u.location_id
     where u.path = $1 and ($2 in (l.id, l.dc_id) or
       exists (select from write_offs where photo_path = $1 and dc_id = $2))`,
    [path, caller.locationId],
  );
  return found.length > 0;
}
