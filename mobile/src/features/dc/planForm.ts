import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  type Amount,
  amountOf,
  type DeliveryPlan,
  lastStop,
  limits,
  type OpenLine,
  readQuantity,
  type Slot,
  units,
} from '@outlet-link/domain';

import type { Cargo, Unshipped } from '@/data/planning';

/** Numbers are held as typed. A quantity that is absent is the line's whole outstanding amount. */
export interface PlanValues {
  driverId: string;
  date: string;
  slot: Slot;
  stop: string;
  pallets: string;
  partial: boolean;
  quantities: Record<string, string>;
}

/** A choice of its own, so that a driver is never left out by oversight. */
export const noDriver = 'none';

export const toShip = (line: OpenLine): Amount =>
  amountOf(line.outstanding, line, line.unit);

export const typedFor = (line: OpenLine, { quantities }: PlanValues): string =>
  quantities[line.productId] ?? String(toShip(line).qty);

function read(typed: string, maxQty: number): number | undefined {
  const rule = { allowedUnits: units, minQty: 0, maxQty };
  return readQuantity(typed, 'piece', rule).amount?.qty;
}

/** The errors' keys are the fields' names; a line's is `quantities.` and its product's id. */
export function planSchema({ lines }: Unshipped, t: TFunction): z.ZodType {
  return z.custom<PlanValues>().superRefine((values, context) => {
    function check(path: string[], typed: string, max: number) {
      if (read(typed, max) !== undefined) return;
      context.addIssue({
        code: 'custom',
        path,
        message: t('dc.plan.upTo', { max }),
      });
    }
    if (!values.driverId)
      context.addIssue({
        code: 'custom',
        path: ['driverId'],
        message: t('dc.plan.driverNeeded'),
      });
    if (values.stop.trim()) check(['stop'], values.stop, lastStop);
    check(['pallets'], values.pallets, limits.palletsPerDelivery);
    for (const line of lines) {
      check(
        ['quantities', line.productId],
        typedFor(line, values),
        limits.quantity,
      );
    }
  });
}

export function planOf(
  cargo: Cargo,
  { lines, deliveriesSeen }: Unshipped,
  values: PlanValues,
): DeliveryPlan {
  const { driverId, date, slot, partial, stop, pallets } = values;
  return {
    ...cargo,
    driverId: driverId === noDriver ? null : driverId,
    date,
    slot,
    partial,
    deliveriesSeen,
    stopSeq: read(stop, lastStop),
    pallets: Array.from(
      { length: read(pallets, limits.palletsPerDelivery) ?? 0 },
      () => ({}),
    ),
    lines: lines.map(line => ({
      productId: line.productId,
      unit: toShip(line).unit,
      qty: read(typedFor(line, values), limits.quantity) ?? 0,
    })),
  };
}
