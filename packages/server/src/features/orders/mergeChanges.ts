import {
  type DraftChange,
  type DraftNotice,
  type OrderChannel,
  type OrderLine,
  piecesOf,
  sameAmount,
} from '@outlet-link/domain';

import type { Person } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import type { ProductFacts } from '../catalogue/lookup';
import { describeLine, type StoredLine } from './read';

/** What became of the draft that late edits were meant for. */
export interface Lateness {
  orderNumber: string | null;
  /** The number of the submitted order that has each product. */
  orderedIn: Map<string, string>;
}

interface Circumstances {
  /** Those that the changes name. */
  products: ReadonlyMap<string, ProductFacts>;
  takes: OrderChannel[];
  author: Pick<Person, 'profileId' | 'name'>;
  late?: Lateness;
}

export interface Merge {
  /** The whole draft afterwards, in order. */
  lines: OrderLine[];
  written: StoredLine[];
  removedIds: string[];
  notices: DraftNotice[];
}

/** One change a product: the last value, and what its author saw before the first. */
function collapse(changes: DraftChange[]) {
  const byProduct = new Map<string, DraftChange>();
  for (const change of changes) {
    const first = byProduct.get(change.productId);
    byProduct.set(
      change.productId,
      first ? { ...change, seen: first.seen } : change,
    );
  }
  return [...byProduct.values()];
}

const sameLine = (a: StoredLine, b: StoredLine) =>
  (Object.keys(a) as (keyof StoredLine)[]).every(key => a[key] === b[key]);

export function mergeChanges(
  stored: OrderLine[],
  changes: DraftChange[],
  { products, takes, author, late }: Circumstances,
): Merge {
  const lines = new Map(stored.map(line => [line.productId, line]));
  const written: StoredLine[] = [];
  const removedIds: string[] = [];
  const notices: DraftNotice[] = [];
  const collapsed = collapse(changes);

  for (const change of collapsed) {
    const { productId } = change;
    const previous = lines.get(productId);
    const product = products.get(productId);
    const isRemoval = 'remove' in change;
    if (isRemoval && (late || !previous)) continue;
    if (!product) {
      throw new Refusal(
        'unknown_product',
        `The catalogue has no product with the id ${productId}.`,
      );
    }

    // A late edit's author saw an earlier draft, and so none of this one.
    const seen = late ? null : change.seen;
    if (
      previous &&
      seen !== undefined &&
      !sameAmount(previous, seen) &&
      (isRemoval || !sameAmount(previous, change))
    ) {
      notices.push({
        kind: 'replaced',
        productId,
        name: product.name,
        previous: { unit: previous.unit, qty: previous.qty },
        previousByName: previous.setByName,
      });
    }

    if (isRemoval) {
      lines.delete(productId);
      removedIds.push(productId);
      continue;
    }
    const {
      piecesPerPack = product.piecesPerPack,
      packsPerCarton = product.packsPerCarton,
    } = change;
    const line = {
      productId,
      unit: change.unit,
      qty: change.qty,
      pieces: piecesOf(change, { piecesPerPack, packsPerCarton }),
      piecesPerPack,
      packsPerCarton,
      setBy: author.profileId,
      setByName: author.name,
      alreadyIn: late?.orderedIn.get(productId) ?? null,
    };
    if (previous && sameLine(line, previous)) continue;
    lines.set(productId, describeLine(line, product, takes));
    written.push(line);
  }

  if (late && collapsed.length > 0) {
    const { orderNumber } = late;
    notices.push({ kind: 'late', orderNumber, changeCount: collapsed.length });
  }
  return { lines: [...lines.values()], written, removedIds, notices };
}
