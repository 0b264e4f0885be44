import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Amount, DcLine, Product } from '@outlet-link/domain';

import { GroupedList, type ListHandle } from '@/components';
import { useProductList } from '@/features/lines';

import { ProductCard } from './ProductCard';

interface Props {
  lines: readonly DcLine[];
  search: string;
  categoryIds: readonly string[] | undefined;
  inDraft: ReadonlyMap<string, Amount>;
  onOpen(product: Product): void;
  /** Offered when a search of one line finds nothing. */
  onSearchAll?(): void;
}

export function ProductGrid({
  lines,
  search,
  categoryIds,
  inDraft,
  onOpen,
  onSearchAll,
}: Props) {
  const { t } = useTranslation();
  const list = useRef<ListHandle>(null);
  const { query, above, empty } = useProductList(
    { lines },
    search,
    categoryIds,
  );

  const grid = (
    <GroupedList
      ref={list}
      query={query}
      above={above}
      empty={
        empty && {
          ...empty,
          action: onSearchAll && {
            label: t('catalogue.searchAll'),
            onPress: onSearchAll,
          },
        }
      }
      minCardWidth={150}
      sections={items => [{ items }]}
      keyOf={(product: Product) => product.id}
      renderItem={product => (
        <ProductCard
          product={product}
          inDraft={inDraft.get(product.id)}
          onOpen={onOpen}
        />
      )}
    />
  );

  // Until a key's results are read the grid stands as it is: drawing it again would only delay them.
  const shown = useRef({ grid, filter: '' });
  if (!query.outdated)
    shown.current = { grid, filter: `${search} ${categoryIds?.join()}` };
  const { filter } = shown.current;
  useEffect(() => list.current?.scrollToTop(), [filter]);
  return shown.current.grid;
}
