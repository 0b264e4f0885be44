import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import { notifyFailure, SearchBox } from '@/components';
import { type Assortment, productList } from '@/data/catalogue';
import { readNow } from '@/data/core/source';
import { useAccount } from '@/data/hooks';
import { ScanProductButton } from '@/features/scanning';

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
  const { t } = useTranslation();
  const account = useAccount();

  function refusalOf({ name, active, dcLine }: Product): string | undefined {
    if (!active && !assortment.delisted)
      return t('lines.scan.delisted', { name });
    if (assortment.lines.includes(dcLine)) return undefined;
    return t('lines.scan.otherLine', {
      name,
      line: t(`common.dcLines.${dcLine}`),
    });
  }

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
      trailing={<ScanProductButton refusalOf={refusalOf} onProduct={onPick} />}
      onSubmitEditing={() => void pickOnlyMatch().catch(notifyFailure)}
    />
  );
}
