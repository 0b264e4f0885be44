import { api, type DcLine, type Product } from '@outlet-link/domain';

import { categories, readProducts } from './catalogue';
import { productsTopic } from './core/catalogueSync';
import { replySource } from './core/replies';
import { derivedSource, type Source } from './core/source';

export const usualItems = replySource(api.usualItems, {});

export interface UsualGroup {
  /** The name of a top category. */
  title: string;
  products: Product[];
}

/** The usual items of some DC lines that can still be ordered, in category order. */
export function usualProducts(lines: readonly DcLine[]): Source<UsualGroup[]> {
  const topics = [productsTopic, ...categories.topics];
  return derivedSource(
    usualItems,
    lines.join(),
    topics,
    async (reply, sql, account) => {
      const { data: inOrder } = await categories.read(sql, account);
      if (!reply || !inOrder) return undefined;
      const ids = reply.items.map(item => item.productId);
      const byCategory = new Map(
        inOrder.map(({ id }) => [id, [] as Product[]]),
      );
      for (const product of (await readProducts(sql, ids)).values()) {
        if (product.active) byCategory.get(product.categoryId)?.push(product);
      }
      const groups: UsualGroup[] = [];
      for (const { id, parentId, name, dcLine } of inOrder) {
        if (!lines.includes(dcLine)) continue;
        if (!parentId) groups.push({ title: name, products: [] });
        groups.at(-1)?.products.push(...(byCategory.get(id) ?? []));
      }
      return groups.filter(group => group.products.length > 0);
    },
  );
}
