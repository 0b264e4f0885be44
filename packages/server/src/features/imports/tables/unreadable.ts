import { formatCount, limits } from '@outlet-link/domain';

/** The file as a whole cannot be read; the message says why and what to do. */
export class UnreadableFile extends Error {}

export class FileTooLarge extends UnreadableFile {}

export const tooManyRows = (): FileTooLarge =>
  new FileTooLarge(
    `At most ${formatCount(limits.importRows)} rows an import. Split the file`,
  );
