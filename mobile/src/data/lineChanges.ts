import {
  type Amount,
  type Line,
  type PackSizes,
  piecesOf,
  type Product,
} from '@outlet-link/domain';

/** What a line records of its product. */
export type LineProduct = Pick<Product, 'id' | 'sku' | 'name'> & PackSizes;

export interface LineChange {
  product: LineProduct;
  /** Null removes the line. */
  amount: Amount | null;
  /** What the person saw on the line before changing it. */
  seen: Amount | null;
}

export function productOf(line: Line): LineProduct {
  const { productId, sku, name, piecesPerPack, packsPerCarton } = line;
  return { id: productId, sku, name, piecesPerPack, packsPerCarton };
}

export function lineOf(product: LineProduct, { unit, qty }: Amount): Line {
  const { id, sku, name, piecesPerPack, packsPerCarton } = product;
  const pieces = piecesOf({ unit, qty }, product);
  return {
    productId: id,
    sku,
    name,
    unit,
    qty,
    pieces,
    piecesPerPack,
    packsPerCarton,
  };
}

/** A changed line keeps its place; a new one goes last. */
export function withChange(
  lines: readonly Line[],
  { product, amount }: LineChange,
): Line[] {
  const byProduct = new Map(lines.map(line => [line.productId, line]));
  if (amount) byProduct.set(product.id, lineOf(product, amount));
  else byProduct.delete(product.id);
  return [...byProduct.values()];
}
