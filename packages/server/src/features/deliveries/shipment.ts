import {
  amountOf,
  type DeliveryLine,
  type DeliveryPlan,
  formatCount,
  type OpenLine,
  type Pallet,
  piecesByProduct,
  piecesOf,
  readCode,
} from '@outlet-link/domain';

import { Refusal } from '../../http/refusal';

type Contents = NonNullable<Pallet['lines']>;

/** A pallet of an earlier delivery of the same order or transfer. */
export type SentPallet = Pick<Pallet, 'qrCode' | 'lines'>;

export interface Shipment {
  lines: DeliveryLine[];
  /** For each pallet of the plan. */
  contents: (Contents | null)[];
}

/** Works out what a plan ships and what is on each pallet, by the pack sizes that were ordered. */
export function shipmentOf(
  plan: Pick<DeliveryPlan, 'lines' | 'pallets'>,
  ordered: readonly OpenLine[],
  sent: readonly SentPallet[],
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

  // A pallet that went missing and turned up comes under the code it was sent with.
  const sentByCode = new Map(
    sent.map(each => [readCode(each.qrCode).key, each]),
  );
  const earlier = plan.pallets.map(({ qrCode }) =>
    qrCode ? sentByCode.get(readCode(qrCode).key) : undefined,
  );
  const contents = plan.pallets.map(({ lines }, index) => {
    if (lines)
      return measure(lines).map(({ productId, pieces }) => ({
        productId,
        pieces,
      }));
    return plan.lines ? null : (earlier[index]?.lines ?? null);
  });
  const onPallets = piecesByProduct(contents.flatMap(each => each ?? []));
  const given = new Map(
    measure(plan.lines ?? []).map(line => [line.productId, line]),
  );

  const isAllShipped = ordered.every(line => line.outstanding === 0);
  if (!plan.lines && isAllShipped && !earlier.some(Boolean)) {
    throw new Refusal(
      'invalid_status',
      `All of ${reference} is already on a delivery. To ship more, give the quantities.`,
    );
  }
  const onLatePallets = piecesByProduct(
    contents.flatMap((each, index) => (earlier[index] && each) ?? []),
  );
  const hasOnlyLatePallets = earlier.length > 0 && earlier.every(Boolean);
  function byDefault({ productId, outstanding }: OpenLine) {
    if (plan.lines) return 0;
    const late = onLatePallets.get(productId) ?? 0;
    return hasOnlyLatePallets ? late : late + outstanding;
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
