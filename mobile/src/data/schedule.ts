import {
  api,
  type DcLine,
  dcLines,
  type DeliveryWindow,
  firstOpenWindow,
  type OrderChannel,
  type Schedule,
} from '@outlet-link/domain';

import { replySource } from './core/replies';

export const schedule = replySource(api.schedule, {});

/** Undefined for a line that nobody supplies, or after weeks with no connection. */
export function windowOf(
  stored: Schedule | undefined,
  channel: OrderChannel,
  now: number,
): DeliveryWindow | undefined {
  const line = stored?.lines.find(each => each.dcLine === channel);
  return line && firstOpenWindow(line.windows, now);
}

export function suppliedLines(
  stored: Schedule | undefined,
  by?: string | null,
): DcLine[] {
  return dcLines.filter(line =>
    stored?.lines.some(
      each => each.dcLine === line && (!by || each.dcId === by),
    ),
  );
}

/** The DC lines whose products a draft may hold: Van Sales takes all that the home DC supplies. */
export function linesTakenBy(
  channel: OrderChannel,
  stored: Schedule | undefined,
  homeDcId: string | null,
): DcLine[] {
  return channel === 'van_sales' ? suppliedLines(stored, homeDcId) : [channel];
}
