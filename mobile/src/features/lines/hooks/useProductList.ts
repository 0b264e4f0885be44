import { useState } from 'react';

import type { Product } from '@outlet-link/domain';

import { type ProductFilter, productList } from '@/data/catalogue';
import { type DataQuery, useData } from '@/data/hooks';

const firstPage = 30;

/** Reads a screenful, then twice as much each time the end comes into view. */
export function useProductList(filter: ProductFilter): DataQuery<Product[]> {
  const key = JSON.stringify(filter);
  const [grown, setGrown] = useState({ key, limit: firstPage });
  const limit = grown.key === key ? grown.limit : firstPage;
  const query = useData(productList(filter, limit), { keepPrevious: true });
  const isFull = query.data?.length === limit;
  return {
    ...query,
    loadMore:
      query.loadMore && isFull
        ? () => setGrown({ key, limit: limit * 2 })
        : undefined,
  };
}
