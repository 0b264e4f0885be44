import type { FastifyRequest } from 'fastify';

import { limits } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Caller } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { day, earlier } from '../../time';
import { photoTooLarge } from './picture';
import { previewPhoto, removePhoto, savePhoto } from './store';

/** A queued write-off may follow its photo by weeks. */
const unusedKeptFor = 120 * day;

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

/**
 * Stores a photo that the location's write-offs may name. Its row comes first,
 * so that `forgetUnusedUploads` knows of every file and never takes a fresh one.
 */
export async function storeUpload(
  { db, settings }: Services,
  bytes: Buffer,
  owner: { locationId: string },
  now: Date,
): Promise<string> {
  await db.query(
    `insert into uploads (path, location_id, created_at) values ($1, $2, $3)
     on conflict (path) do update set created_at = $3`,
    [await previewPhoto(bytes, owner), owner.locationId, now],
  );
  return savePhoto(settings.photoDir, bytes, owner);
}

/** The rows stay locked until their files are gone, so an upload of the same bytes waits and writes them anew. */
export function forgetUnusedUploads({
  db,
  settings,
  clock,
}: Services): Promise<void> {
  return db.transaction(async tx => {
    const unused = await tx.query<{ path: string }>(
      `delete from uploads u
       where created_at < $1 and not exists (select from write_offs where photo_path = u.path)
       returning path`,
      [earlier(clock(), unusedKeptFor)],
    );
    for (const { path } of unused) await removePhoto(settings.photoDir, path);
  });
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
