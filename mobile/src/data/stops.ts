import {
  api,
  type Delivery,
  type DeliverySummary,
  type LocationName,
  type ReturnSummary,
  type Slot,
} from '@outlet-link/domain';

import { outboxTopicOf } from '@/outbox/store';

import { readDetails } from './core/documents';
import { listSource } from './core/lists';
import { derivedSource, type Source } from './core/source';
import type { Unsent } from './core/unsent';
import { currentDeliveries, deliveries } from './deliveries';
import { driverMoves, withMoves } from './deliveryMoves';
import { returnList, returns } from './returns';
import { returnCollections, withCollection } from './returnWrites';

/** Its pallets are missing until the phone has fetched the whole delivery. */
export type StopDelivery = DeliverySummary &
  Partial<Pick<Delivery, 'pallets'>> &
  Unsent;

/** One call at an outlet: all that goes there in one window, and what comes back. */
export interface Stop {
  key: string;
  stopSeq: number;
  date: string;
  slot: Slot;
  location: LocationName;
  deliveries: StopDelivery[];
  returns: (ReturnSummary & Unsent)[];
}

const returnsOnRound = listSource(returns, api.returns, {
  query: { only: 'my_stops', limit: 500 },
  prefetch: ({ status }) => status === 'approved',
});

const inRouteOrder = (a: DeliverySummary, b: DeliverySummary): number =>
  (a.date + a.slot).localeCompare(b.date + b.slot) || a.stopSeq - b.stopSeq;

function stopsOf(carried: StopDelivery[], toCollect: Stop['returns']): Stop[] {
  const byKey = new Map<string, Stop>();
  for (const delivery of carried.sort(inRouteOrder)) {
    const { date, slot, stopSeq, location } = delivery;
    const key = `${date} ${slot} ${location.id}`;
    const stop = byKey.get(key) ?? {
      ...{ key, stopSeq, date, slot, location },
      deliveries: [],
      returns: toCollect.filter(({ locationId }) => locationId === location.id),
    };
    stop.deliveries.push(delivery);
    byKey.set(key, stop);
  }
  return [...byKey.values()];
}

/** A driver's stops in order, with what they have marked since the last contact. */
export const stops: Source<Stop[]> = {
  ...derivedSource(
    currentDeliveries,
    'as stops',
    [
      ...returnsOnRound.topics,
      outboxTopicOf(driverMoves.name),
      outboxTopicOf(returnCollections.name),
    ],
    async (summaries, sql, account) => {
      const { store } = account.outbox;
      const moves = await store.ofKind(sql, driverMoves);
      const collections = await store.ofKind(sql, returnCollections);
      const { data = [] } = await returnsOnRound.read(sql, account);
      return (
        summaries &&
        stopsOf(
          summaries.map(each => withMoves(each, moves)),
          data.map(each => withCollection(each, collections)),
        )
      );
    },
  ),
  async refresh(account) {
    await Promise.all([
      currentDeliveries.refresh?.(account),
      returnsOnRound.refresh?.(account),
    ]);
  },
};

/** Approved returns at outlets where the driver has no stop: some outlets get none for weeks. */
export const returnsOffRound: Source<Stop['returns']> = derivedSource(
  returnList({ status: 'approved' }),
  'off the round',
  [...currentDeliveries.topics, outboxTopicOf(returnCollections.name)],
  async (approved, sql, account) => {
    const { data: carried = [] } = await currentDeliveries.read(sql, account);
    const onRound = new Set(carried.map(({ location }) => location.id));
    const { store } = account.outbox;
    const collections = await store.ofKind(sql, returnCollections);
    return approved
      ?.filter(({ locationId }) => !onRound.has(locationId))
      .map(each => withCollection(each, collections));
  },
);

/** Null once nothing goes there any more. */
export function stopOf(key: string): Source<Stop | null> {
  return derivedSource(stops, key, [], async (all, sql, { scope }) => {
    const stop = all?.find(each => each.key === key);
    if (!stop) return all && null;
    const ids = stop.deliveries.map(({ id }) => id);
    const whole = await readDetails(sql, scope, deliveries, ids);
    return {
      ...stop,
      deliveries: stop.deliveries.map(each => ({
        ...each,
        pallets: whole.find(({ detail }) => detail.id === each.id)?.detail
          .pallets,
      })),
    };
  });
}

/** The delivery that is furthest behind speaks for the stop. */
export function statusOf(stop: Stop): DeliverySummary['status'] {
  const lagging = (['planned', 'departed', 'failed'] as const).find(status =>
    stop.deliveries.some(delivery => delivery.status === status),
  );
  return lagging ?? 'delivered';
}

export function unsentOf(stop: Stop): Unsent['unsent'] {
  const states = [...stop.deliveries, ...stop.returns].map(each => each.unsent);
  return states.includes('failed') ? 'failed' : states.find(Boolean);
}
