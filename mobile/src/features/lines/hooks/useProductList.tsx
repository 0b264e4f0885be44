import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import type { ListPage } from '@/components';
import { type Assortment, catalogueLoad, productList } from '@/data/catalogue';
import { type DataQuery, useData } from '@/data/hooks';

import { CatalogueLoad } from '../components/CatalogueLoad';

const firstPage = 30;

/** Spreads into a list's page. */
interface ProductList {
  query: DataQuery<Product[]>;
  above: ReactNode;
  empty: ComponentProps<typeof ListPage>['empty'];
}

/** Reads a screenful, then twice as much each time the end comes into view. */
export function useProductList(
  assortment: Assortment,
  search: string,
  categoryIds: readonly string[] | undefined,
): ProductList {
  const { t } = useTranslation();
  const words = search.trim();
  const filter = {
    ...assortment,
    search: words,
    categoryIds: words ? [] : (categoryIds ?? []),
  };
  const key = JSON.stringify(filter);
  const [grown, setGrown] = useState({ key, limit: firstPage });
  const limit = grown.key === key ? grown.limit : firstPage;
  const query = useData(productList(filter, limit), { keepPrevious: true });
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
    empty: words
      ? {
          icon: 'magnify',
          title: t('lines.search.none', { search: words }),
          message: t('lines.search.hint'),
        }
      : {
          title: t('lines.noProducts.title'),
          message: t('lines.noProducts.message'),
        },
  };
}
