import type { FastifyBaseLogger } from 'fastify';

import type { Db } from './db/database';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What the server's code is handed rather than reaching for. */
export interface Services {
  db: Db;
  clock: Clock;
  settings: Settings;
  log: FastifyBaseLogger;
}
