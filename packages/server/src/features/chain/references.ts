import { uuid } from 'drizzle-orm/pg-core';

import { locations, profiles } from './tables';

export const locationId = () =>
  uuid()
    .notNull()
    .references(() => locations.id);

export const profileId = () =>
  uuid()
    .notNull()
    .references(() => profiles.id);

/** SQL for the `LocationName` of the `locations` row with this alias. */
export const locationName = (alias: string): string =>
  `json_build_object('id', ${alias}.id, 'code', ${alias}.code, 'name', ${alias}.name)`;
