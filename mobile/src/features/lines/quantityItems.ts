import {
  anyQuantity,
  type Line,
  type Product,
  type UsualItem,
} from '@outlet-link/domain';

import { productOf } from '@/data/lineChanges';

import type { QuantityItem } from './keying';

/** Within the product's ordering limits, starting in the unit that it was last ordered in. */
export function orderItem(
  product: Product,
  line?: Line,
  usual?: UsualItem,
): QuantityItem {
  const { allowedUnits } = product;
  const unit =
    allowedUnits.find(each => each === usual?.lastUnit) ??
    allowedUnits[0] ??
    'piece';
  return { product, rule: product, unit, line, usual };
}

/** Any number in any unit, starting in pieces, the unit in which a slip costs least. */
export function stockItem(product: Product, line?: Line): QuantityItem {
  return { product, rule: anyQuantity, unit: 'piece', line };
}

/** A line whose product the phone does not hold yet. */
export function bareItem(line: Line): QuantityItem {
  return { product: productOf(line), rule: anyQuantity, unit: line.unit, line };
}
