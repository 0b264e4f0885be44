import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { api, formatCount, limits, type PhotoFile } from '@outlet-link/domain';

import { type Client, connect, Refused } from './client';
import { cannotRead, readUpTo } from './files';
import { printReport } from './report';
import { counted, printable, progressLine } from './terminal';

const uploadsAtOnce = 4;

/** Wider than what the server takes, so that a HEIC photo is refused rather than passed over. */
const pictureName = /\.(jpe?g|png|webp|hei[cf]|avif|gif|tiff?|bmp)$/i;

async function picturesIn(folder: string) {
  const all = await readdir(folder).catch(cannotRead(folder));
  const names = all.filter(name => !name.startsWith('.')).sort();
  for (const name of names.filter(each => !pictureName.test(each))) {
    console.error(`warning: ${printable(name)} is not a picture; ignored`);
  }
  const pictures = names.filter(name => pictureName.test(name));
  if (pictures.length > 0) return pictures;
  throw new Error(`${folder} holds no pictures. Name them SKU.jpg, SKU_2.jpg`);
}

async function upload(
  client: Client,
  path: string,
  dryRun: boolean,
): Promise<Omit<PhotoFile, 'name'>> {
  const file = await readUpTo(limits.photoBytes, path);
  if (!file) {
    return { fault: `At most ${limits.photoBytes / 1024 / 1024} MB a photo` };
  }
  return client
    .call(api.uploadProductPhoto, { query: { dryRun: String(dryRun) }, file })
    .catch(error => {
      const status = error instanceof Refused && error.problem.status;
      if (status === 413 || status === 415) return { fault: error.message };
      throw error;
    });
}

async function uploadAll(
  files: PhotoFile[],
  uploadOne: (name: string) => Promise<Omit<PhotoFile, 'name'>>,
) {
  const progress = progressLine();
  // A generator, so that one uploader's failure ends it for the others too.
  const waiting = (function* () {
    yield* files;
  })();
  let done = 0;
  const uploader = async () => {
    for (const file of waiting) {
      Object.assign(file, await uploadOne(file.name));
      progress.show(
        `Sent ${formatCount(++done)} of ${counted(files.length, 'photo')}…`,
      );
    }
  };
  await Promise.all(Array.from({ length: uploadsAtOnce }, uploader)).finally(
    progress.clear,
  );
}

/** Products change only in the last request, once every picture is stored. */
export async function importPhotos(
  folder: string,
  dryRun: boolean,
): Promise<void> {
  const files: PhotoFile[] = (await picturesIn(folder)).map(name => ({ name }));
  const client = connect();
  const assign = (preview: boolean) =>
    client
      .call(api.importPhotos, {
        query: { dryRun: String(preview) },
        file: Buffer.from(files.map(file => JSON.stringify(file)).join('\n')),
      })
      .catch(error => {
        if (error instanceof Refused && error.problem.report) {
          return error.problem.report;
        }
        throw error;
      });

  // A wrong name shows before the slow part.
  const ofNames = dryRun ? undefined : await assign(true);
  if (ofNames?.errorCount) return printReport('photos', ofNames, dryRun);
  await uploadAll(files, name => upload(client, join(folder, name), dryRun));
  printReport('photos', await assign(dryRun), dryRun);
}
