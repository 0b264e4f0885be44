import type { Product } from '@outlet-link/domain';

import { notifyFailure, SearchBox } from '@/components';
import { type Assortment, productList } from '@/data/catalogue';
import { readNow } from '@/data/core/source';
import { useAccount } from '@/data/hooks';
import { i18n } from '@/i18n';

interface Props {
  label: string;
  assortment: Assortment;
  search: string;
  onSearch(search: string): void;
  onFocus?(): void;
  /** A product was scanned, or was the only match when Enter was pressed. */
  onPick(product: Product): void;
}

export function ProductSearch({
  label,
  assortment,
  search,
  onSearch,
  onFocus,
  onPick,
}: Props) {
  const account = useAccount();

  // Read afresh: a handheld scanner presses Enter before the list has caught up.
  async function pickOnlyMatch() {
    const filter = { ...assortment, search, categoryIds: [] };
    const [first, second] =
      (await readNow(account, productList(filter, 2))) ?? [];
    const isExact = first?.sku.toLowerCase() === search.trim().toLowerCase();
    if (first && (isExact || !second)) onPick(first);
  }

  return (
    <SearchBox
      label={label}
      value={search}
      onChangeText={onSearch}
      onFocus={onFocus}
      onSubmitEditing={() => void pickOnlyMatch().catch(notifyFailure)}
    />
  );
}

/** A list's empty state after a search. */
export const noMatches = (search: string) => ({
  icon: 'magnify' as const,
  title: i18n.t('lines.search.none', { search: search.trim() }),
  message: i18n.t('lines.search.hint'),
});
