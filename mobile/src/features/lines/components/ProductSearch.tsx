import type { RefObject } from 'react';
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
  /**
   * Kept by a page on which the keypad takes this box's place: after a pick by
   * Enter the box comes back with the focus, ready for the next scan or SKU.
   */
  wantsFocus?: RefObject<boolean>;
}

export function ProductSearch({
  label,
  assortment,
  search,
  onSearch,
  onPick,
  wantsFocus,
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
  async function pickOnlyMatch(text: string) {
    const filter = { ...assortment, search: text, categoryIds: [] };
    const [first, second] =
      (await readNow(account, productList(filter, 2))) ?? [];
    const isExact = first?.sku.toLowerCase() === text.trim().toLowerCase();
    if (!first || (second && !isExact)) return;
    if (wantsFocus) wantsFocus.current = true;
    onPick(first);
  }

  return (
    <SearchBox
      label={label}
      value={search}
      onChangeText={onSearch}
      trailing={<ScanProductButton refusalOf={refusalOf} onProduct={onPick} />}
      autoFocus={wantsFocus?.current}
      onFocus={() => {
        if (wantsFocus) wantsFocus.current = false;
      }}
      onSubmitEditing={({ nativeEvent }) =>
        void pickOnlyMatch(nativeEvent.text).catch(notifyFailure)
      }
    />
  );
}
