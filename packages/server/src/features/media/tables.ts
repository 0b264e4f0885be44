import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { locationId } from '../chain/references';

/** Write-off photos. Products name theirs in `photo_paths`. */
export const uploads = pgTable('uploads', {
  path: text().primaryKey(),
  locationId: locationId(),
  createdAt: instant().notNull(),
});
