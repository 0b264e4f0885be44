import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Amount, DcLine, Product } from '@outlet-link/domain';

import { CardGrid, type ListHandle, Toolbar } from '@/components';
import { ProductSearch, useProductSearch } from '@/features/lines';

import { Filters } from './Filters';
import { ProductCard } from './ProductCard';

interface Props {
  lines: readonly DcLine[];
  firstSearch: string;
  /** What shows while nothing is searched for: some categories' products, or something else. */
  browsing:
    | { chips: ReactNode; categoryIds: readonly string[] | undefined }
    | { instead: ReactNode };
  inDraft: ReadonlyMap<string, Amount>;
  onOpen(product: Product): void;
  /** Offered in a search of one line. */
  onSearchAll?(search: string): void;
}

/** The search box and the grid. The search is kept here, so that a key redraws nothing else. */
export function ProductBrowser({
  lines,
  firstSearch,
  browsing,
  inDraft,
  onOpen,
  onSearchAll,
}: Props) {
  const { t } = useTranslation();
  const grid = useRef<Pick<ListHandle, 'scrollToTop'>>(null);
  const categoryIds = 'chips' in browsing ? browsing.categoryIds : [];
  const assortment = useMemo(() => ({ lines }), [lines]);
  const finder = useProductSearch(assortment, categoryIds, {
    firstSearch,
    shownAs: 'cards',
  });
  const { search, typed, found } = finder;
  const searching = search.trim() !== '';
  const searchAll = useCallback(
    () => onSearchAll?.(typed()),
    [onSearchAll, typed],
  );

  const filter = `${search} ${categoryIds?.join()}`;
  useEffect(() => grid.current?.scrollToTop(), [filter]);

  return (
    <>
      <Toolbar>
        <ProductSearch
          label={t('lines.search.label')}
          finder={finder}
          onPick={onOpen}
        />
        {'chips' in browsing && (
          <Filters
            searching={searching}
            chips={browsing.chips}
            onSearchAll={onSearchAll && searchAll}
          />
        )}
      </Toolbar>
      {!searching && 'instead' in browsing ? (
        browsing.instead
      ) : (
        <CardGrid
          {...found}
          ref={grid}
          minCardWidth={150}
          renderCard={product => (
            <ProductCard
              product={product}
              inDraft={inDraft.get(product.id)}
              onOpen={onOpen}
            />
          )}
        />
      )}
    </>
  );
}
