import {
  amountOf,
  type DeliveryLine,
  type DeliveryPlan,
  formatCount,
  type OpenLine,
  type Pallet,
  piecesByProduct,
  piecesOf,
} from '@outlet-link/domain';

import { Refusal } from '../../http/refusal';

type Contents = NonNullable<Pallet['lines']>;

export interface Shipment {
  lines: DeliveryLine[];
  /** For each pallet of the plan. */
  contents: (Contents | null)[];
}

/** Works out what a plan ships and what is on each pallet, by the pack sizes that were ordered. */
export function shipmentOf(
  plan: Pick<DeliveryPlan, 'lines' | 'pallets'>,
  ordered: readonly OpenLine[],
  reference: string,
): Shipment {
  const byProduct = new Map(ordered.map(line => [line.productId, line]));
  const measure = (given: NonNullable<DeliveryPlan['lines']>) =>
    given.map(({ productId, unit, qty }) => {
      const line = byProduct.get(productId);
      if (!line) {
        throw new Refusal(
          'unknown_product',
          `The product ${productId} is not on ${reference}.`,
        );
      }
      const amount = { unit: unit ?? line.unit, qty };
      return { productId, ...amount, pieces: piecesOf(amount, line) };
    });

  const contents = plan.pallets.map(({ lines }) =>
    lines
      ? measure(lines).map(({ productId, pieces }) => ({ productId, pieces }))
      : null,
  );
  const onPallets = piecesByProduct(contents.flatMap(each => each ?? []));
  const given = new Map(
    measure(plan.lines ?? []).map(line => [line.productId, line]),
  );

  const isAllShipped = ordered.every(line => line.outstanding === 0);
  // A pallet that turns up late comes with its code, after everything was shipped.
  if (!plan.lines && isAllShipped && !plan.pallets.some(each => each.qrCode)) {
    throw new Refusal(
      'invalid_status',
      `All of ${reference} is already on a delivery. To ship more, give the quantities.`,
    );
  }
  function byDefault({ productId, outstanding }: OpenLine) {
    if (plan.lines) return 0;
    return isAllShipped ? (onPallets.get(productId) ?? 0) : outstanding;
  }

  const lines = ordered.flatMap(line => {
    const fallback = byDefault(line);
    const shipped = given.get(line.productId) ?? {
      ...amountOf(fallback, line, line.unit),
      pieces: fallback,
    };
    const loaded = onPallets.get(line.productId) ?? 0;
    if (loaded > shipped.pieces) {
      throw new Refusal(
        'invalid_request',
        `The pallets hold ${formatCount(loaded)} pieces of ${line.sku}, but ${formatCount(shipped.pieces)} are shipped.`,
      );
    }
    const { outstanding, ...asOrdered } = line;
    // A line that is still owed stays at 0, so that the outlet sees the stock-out.
    return shipped.pieces > 0 || outstanding > 0
      ? [{ ...asOrdered, ...shipped, orderedPieces: line.pieces }]
      : [];
  });
  return { lines, contents };
}
