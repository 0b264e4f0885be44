import type { Database, Reader } from './database';

export const logTopic = 'log';
const keptEntries = 300;

export interface LogEntry {
  seq: number;
  at: number;
  message: string;
}

/** For support. It is given no token, password or document contents. */
export type Log = (message: string) => void;

export function openLog(
  db: Database,
  authorId: string,
  now: () => number,
): Log {
  let previous = '';
  return message => {
    // A day without signal would otherwise push everything else out.
    if (message === previous) return;
    previous = message;
    db.write(async tx => {
      await tx.run(
        'INSERT INTO log (author_id, at, message) VALUES (?, ?, ?)',
        authorId,
        now(),
        message,
      );
      await tx.run(
        'DELETE FROM log WHERE seq <= last_insert_rowid() - ?',
        keptEntries,
      );
      tx.changed(logTopic);
    }).catch(() => {
      // A log that cannot be written must not fail the work it describes.
    });
  };
}

export function readLog(sql: Reader, authorId: string): Promise<LogEntry[]> {
  return sql.all(
    'SELECT seq, at, message FROM log WHERE author_id = ? ORDER BY seq DESC',
    authorId,
  );
}
