import { z } from 'zod';

import { orderChannel } from './chain';
import { date } from './fields';
import { writeOffReason } from './writeOffs';

/** Days and weeks are the DC's own; weeks start on Monday. */
export const dashboard = z.object({
  date,
  weekStart: date,
  /** Orders submitted today and not cancelled, for each line that the DC runs. */
  lines: z.array(
    z.object({
      dcLine: orderChannel,
      beforeCutoff: z.int(),
      afterCutoff: z.int(),
    }),
  ),
  ordersToAccept: z.int(),
  returnsToDecide: z.int(),
  returnsAwaitingCollection: z.int(),
  returnsToComplete: z.int(),
  /** This week's, for every reason. */
  writeOffs: z.array(z.object({ reason: writeOffReason, pieces: z.number() })),
});
export type Dashboard = z.infer<typeof dashboard>;
