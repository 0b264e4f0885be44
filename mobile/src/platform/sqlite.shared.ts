export const databaseName = 'outlet-link.db';

/** Browsers give SQLite its storage only on HTTPS or localhost, and to one tab. */
export class StorageUnavailable extends Error {
  constructor(readonly reason: 'insecure_context' | 'other_tab') {
    super(`The browser's storage is unavailable: ${reason}`);
  }
}
