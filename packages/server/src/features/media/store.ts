import { createHash, randomUUID } from 'node:crypto';
import {
  access,
  mkdir,
  open,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { type PhotoSize, photoTypes, readPicture } from './picture';

const pathPrefix = '/media/';
const photoName = /^(?:product|write-off)-([\da-f]{2})[\da-f]{30}\.(jpg|webp)$/;

export const photoPathOf = (name: string): string => pathPrefix + name;

export const isProductPhoto = (name: string): boolean =>
  name.startsWith('product-');

/** The photo of a write-off belongs to a location; a product's to nobody. */
export type PhotoOwner = 'product' | { locationId: string };

/** From the bytes, so a name never changes meaning and the same upload twice is one photo. */
function nameFor(bytes: Buffer, owner: PhotoOwner, extension: string) {
  const [kind, salt] =
    owner === 'product' ? [owner, ''] : ['write-off', owner.locationId];
  const hash = createHash('sha256').update(salt).update(bytes).digest('hex');
  return `${kind}-${hash.slice(0, 32)}.${extension}`;
}

function locate(photoDir: string, name: string, size: PhotoSize) {
  const [, shard, extension] = photoName.exec(name) ?? [];
  if (!shard) return undefined;
  return {
    file: join(photoDir, shard, size === 'full' ? name : `${size}-${name}`),
    type: photoTypes[extension as keyof typeof photoTypes],
  };
}

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function syncFolder(folder: string) {
  // Windows cannot open a folder, and journals renames by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Other processes see the whole file or none of it. */
async function writeWhole(file: string, bytes: Buffer) {
  const unfinished = `${file}.${randomUUID()}.part`;
  try {
    await writeFile(unfinished, bytes, { flush: true });
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** The path that `savePhoto` would give, after the same checks. Writes nothing. */
export async function previewPhoto(
  bytes: Buffer,
  owner: PhotoOwner,
): Promise<string> {
  const picture = await readPicture(bytes);
  await picture.encode();
  return photoPathOf(nameFor(bytes, owner, picture.extension));
}

/** Checks and cleans a picture, and gives its path once it and its thumbnail would survive a power cut. */
export async function savePhoto(
  photoDir: string,
  bytes: Buffer,
  owner: PhotoOwner,
): Promise<string> {
  const picture = await readPicture(bytes);
  const name = nameFor(bytes, owner, picture.extension);
  const fileOf = (size: PhotoSize) => locate(photoDir, name, size)!.file;
  const folder = dirname(fileOf('full'));

  const isStored = await access(fileOf('full')).then(() => true, unlessAbsent);
  if (!isStored) {
    const { full, thumb } = await picture.encode();
    await mkdir(folder, { recursive: true });
    // The full size goes last, since it stands for both.
    await writeWhole(fileOf('thumb'), thumb);
    await writeWhole(fileOf('full'), full);
  }
  // Also when it was there: the process that wrote it may not have got this far.
  await Promise.all([syncFolder(folder), syncFolder(photoDir)]);
  return photoPathOf(name);
}

export async function removePhoto(
  photoDir: string,
  path: string,
): Promise<void> {
  // The full size goes first, since it stands for both.
  for (const size of ['full', 'thumb'] as const) {
    const place = locate(photoDir, path.slice(pathPrefix.length), size);
    if (place) await rm(place.file, { force: true });
  }
}

export async function hasProductPhoto(
  photoDir: string,
  path: string,
): Promise<boolean> {
  const name = path.slice(pathPrefix.length);
  const place =
    path === photoPathOf(name) &&
    isProductPhoto(name) &&
    locate(photoDir, name, 'full');
  return Boolean(
    place && (await access(place.file).then(() => true, unlessAbsent)),
  );
}

export async function readPhoto(
  photoDir: string,
  name: string,
  size: PhotoSize,
): Promise<{ bytes: Buffer; type: string } | undefined> {
  const place = locate(photoDir, name, size);
  const bytes = place && (await readFile(place.file).catch(unlessAbsent));
  return bytes && { bytes, type: place.type };
}
