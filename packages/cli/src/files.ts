import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

const causes: Record<string, string> = {
  ENOENT: 'it does not exist',
  EACCES: 'permission denied',
  EISDIR: 'it is a folder, not a file',
  ENOTDIR: 'it is not a folder',
};

export const cannotRead =
  (path: string) =>
  (error: NodeJS.ErrnoException): never => {
    const cause = causes[error.code ?? ''] ?? error.message;
    throw new Error(`Cannot read ${path}: ${cause}`);
  };

/** The file, or nothing if it is too large. A pipe has no size, so the reading is bounded too. */
export async function readUpTo(
  mostBytes: number,
  path: string,
): Promise<Buffer | undefined> {
  const { size } = await stat(path).catch(cannotRead(path));
  if (size > mostBytes) return undefined;
  const file = await buffer(
    createReadStream(path, { end: mostBytes, highWaterMark: 1024 * 1024 }),
  ).catch(cannotRead(path));
  return file.length > mostBytes ? undefined : file;
}
