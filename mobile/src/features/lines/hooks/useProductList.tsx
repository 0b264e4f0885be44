import { type ComponentProps, type ReactNode, useState } from 'react';

import type { Product } from '@outlet-link/domain';

import type { ListPage } from '@/components';
import { type Assortment, catalogueLoad, productList } from '@/data/catalogue';
import type { Source } from '@/data/core/source';
import { type DataQuery, useData } from '@/data/hooks';
import { i18n } from '@/i18n';

import { CatalogueLoad } from '../components/CatalogueLoad';

/** Two screens of each: with fewer, a list would ask for more at once. */
export const firstPages = { cards: 20, rows: 32 };

/** Spreads into a list's page. */
export interface ProductList {
  query: DataQuery<Product[]>;
  above: ReactNode;
  empty: ComponentProps<typeof ListPage>['empty'];
}

const emptyState = (search: string): ProductList['empty'] =>
  search
    ? {
        icon: 'magnify',
        title: i18n.t('lines.search.none', { search }),
        message: i18n.t('lines.search.hint'),
      }
    : {
        title: i18n.t('lines.noProducts.title'),
        message: i18n.t('lines.noProducts.message'),
      };

export function productsToList(
  assortment: Assortment,
  search: string,
  categoryIds: readonly string[] | undefined,
  limit: number,
): Source<Product[]> {
  const words = search.trim();
  return productList(
    {
      ...assortment,
      search: words,
      categoryIds: words ? [] : (categoryIds ?? []),
    },
    limit,
  );
}

/** Reads a screenful, then twice as much each time the end comes into view. */
export function useProductList(
  assortment: Assortment,
  search: string,
  categoryIds: readonly string[] | undefined,
  firstPage: number,
): ProductList {
  const { key } = productsToList(assortment, search, categoryIds, firstPage);
  const [grown, setGrown] = useState({ key, limit: firstPage });
  const limit = grown.key === key ? grown.limit : firstPage;
  const query = useData(
    productsToList(assortment, search, categoryIds, limit),
    { keepPrevious: true },
  );
  const { data: load } = useData(catalogueLoad);

  const { data } = query;
  const canGrow = query.loadMore && data?.length === limit;
  // Neither a catalogue still loading nor the last filter's result says that there are none.
  const undecided =
    data?.length === 0 && (!!load || query.outdated || !categoryIds);
  return {
    query: {
      ...query,
      data: undecided ? undefined : data,
      offline: query.offline && !!load,
      loadMore: canGrow ? () => setGrown({ key, limit: limit * 2 }) : undefined,
    },
    above: load && <CatalogueLoad {...load} />,
    empty: data?.length ? undefined : emptyState(search.trim()),
  };
}
