import { memo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import { notifyFailure, SearchBox } from '@/components';
import { productList } from '@/data/catalogue';
import { readNow } from '@/data/core/source';
import { useAccount } from '@/data/hooks';
import { ScanProductButton } from '@/features/scanning';

import type { Finder } from '../hooks/useProductSearch';

interface Props {
  label: string;
  finder: Finder;
  /** A product was scanned, or was the only match when Enter was pressed. */
  onPick(product: Product): void;
  /**
   * Kept by a page on which the keypad takes this box's place: after a pick by
   * Enter the box comes back with the focus, ready for the next scan or SKU.
   */
  wantsFocus?: RefObject<boolean>;
}

/** The box keeps its own text, so of the search it shows only whether there is one. */
const looksTheSame = (before: Props, after: Props) =>
  before.label === after.label &&
  before.onPick === after.onPick &&
  before.finder.assortment === after.finder.assortment &&
  !before.finder.search === !after.finder.search;

export const ProductSearch = memo(function ProductSearch({
  label,
  finder,
  onPick,
  wantsFocus,
}: Props) {
  const { t } = useTranslation();
  const { assortment } = finder;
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
      keepsText
      ref={finder.field}
      value={finder.search}
      onChangeText={finder.hear}
      onClear={() => finder.replace('')}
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
}, looksTheSame);
