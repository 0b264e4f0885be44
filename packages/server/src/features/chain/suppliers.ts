import { type DcLine, dcLines } from '@outlet-link/domain';

import type { Db } from '../../db/database';

/** The DC from which an outlet or van takes each line. */
export async function suppliersOf(
  db: Db,
  outlet: { locationId: string; dcId: string },
): Promise<Record<DcLine, string>> {
  const others = await db.query<{ dcLine: DcLine; dcId: string }>(
    'select dc_line, dc_id from line_suppliers where location_id = $1',
    [outlet.locationId],
  );
  return Object.fromEntries([
    ...dcLines.map(line => [line, outlet.dcId]),
    ...others.map(({ dcLine, dcId }) => [dcLine, dcId]),
  ]) as Record<DcLine, string>;
}
