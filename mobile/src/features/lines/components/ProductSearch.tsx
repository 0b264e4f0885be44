import type { Product } from '@outlet-link/domain';

import { notifyFailure, SearchBox } from '@/components';
import { type Assortment, productList } from '@/data/catalogue';
import { readNow } from '@/data/core/source';
import { useAccount } from '@/data/hooks';

interface Props {
  label: string;
  assortment: Assortment;
  search: string;
  onSearch(search: string): void;
  /** A product was scanned, or was the only match when Enter was pressed. */
  onPick(product: Product): void;
}

export function ProductSearch({
  label,
  assortment,
  search,
  onSearch,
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
      onSubmitEditing={() => void pickOnlyMatch().catch(notifyFailure)}
    />
  );
}
