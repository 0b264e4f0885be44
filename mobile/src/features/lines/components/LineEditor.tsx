import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import {
  type DcLine,
  dcLines,
  type Line,
  type Product,
  type UsualItem,
} from '@outlet-link/domain';

import { notify } from '@/components';
import { productsById } from '@/data/catalogue';
import { useData } from '@/data/hooks';
import { productOf } from '@/data/lineChanges';

import { type SaveChange, useKeying } from '../hooks/useKeying';
import { useProductSearch } from '../hooks/useProductSearch';
import type { Keying, QuantityItem } from '../keying';
import { totalsText } from '../lineText';
import { bareItem, orderItem, stockItem } from '../quantityItems';
import { ProductSearch } from './ProductSearch';
import { type PageParts, QuantityPage } from './QuantityPage';
import { QuantityRow } from './QuantityRow';

export type LineEditorHandle = Pick<Keying, 'changesAhead'>;

interface Props<Data, Own extends Line> extends Omit<
  PageParts<Data>,
  'toolbar'
> {
  lines: readonly Own[];
  onChange: SaveChange;
  ref?: Ref<LineEditorHandle>;
  /**
   * Given, only listed products of these DC lines, within their ordering
   * limits. Otherwise any quantity of any product, as for a write-off.
   */
  ordering?: {
    from: readonly DcLine[];
    usual?: ReadonlyMap<string, UsualItem>;
  };
  /** A few words after a line's pieces. */
  remarkOf?(line: Own): string | undefined;
  /** Why a line cannot go as it is. Such lines are marked in red. */
  faultOf?(line: Own, item: QuantityItem): string | undefined;
  /** Rows under a line, such as the picker for its reason. */
  renderExtra?(line: Own): ReactNode;
  /** The line to scroll to, each time this is a new object. */
  spotlight?: { productId: string };
}

/** The whole screen of a document being written: its lines, a search that adds more, and the keypad. */
export function LineEditor<Data, Own extends Line>({
  lines,
  onChange,
  ref,
  ordering,
  remarkOf,
  faultOf,
  renderExtra,
  spotlight,
  ...page
}: Props<Data, Own>) {
  const { t } = useTranslation();
  const wantsFocus = useRef(false);
  const [shownLine, showLine] = useState(spotlight);
  useEffect(() => showLine(spotlight), [spotlight]);
  const assortment = { lines: ordering?.from ?? dcLines, delisted: !ordering };
  const finder = useProductSearch(assortment, []);
  const { search, found } = finder;
  const searching = search.trim() !== '';
  const byProduct = useMemo(
    () => new Map(lines.map(line => [line.productId, line])),
    [lines],
  );
  const { data: products } = useData(productsById([...byProduct.keys()]), {
    keepPrevious: true,
  });

  // Undo may come several saves later.
  const save = useRef(onChange);
  save.current = onChange;
  const keying = useKeying(lines, async change => {
    const removed = !change.amount && byProduct.get(change.product.id);
    await onChange(change);
    if (!removed) return;
    const restore = {
      product: productOf(removed),
      amount: removed,
      seen: null,
    };
    notify(t('lines.removed', { name: removed.name }), {
      action: { label: t('common.undo'), onPress: () => save.current(restore) },
    });
  });

  useImperativeHandle(ref, () => keying, [keying]);

  function itemOf(product: Product): QuantityItem {
    const line = byProduct.get(product.id);
    return ordering
      ? orderItem(product, line, ordering.usual?.get(product.id))
      : stockItem(product, line);
  }

  function renderItem(item: QuantityItem) {
    const line = byProduct.get(item.product.id);
    return (
      <>
        <QuantityRow
          {...item}
          keying={keying}
          remark={line && remarkOf?.(line)}
          fault={line && faultOf?.(line, item)}
        />
        {line && !searching && renderExtra?.(line)}
      </>
    );
  }

  const shared = {
    keying,
    renderItem,
    removable: true,
    showing: search,
    title: page.title,
    toolbar: (
      <ProductSearch
        label={t('lines.search.add')}
        finder={finder}
        wantsFocus={wantsFocus}
        onPick={product => {
          finder.replace(product.sku);
          void keying.moveTo(itemOf(product));
        }}
      />
    ),
  };

  if (searching) {
    return (
      <QuantityPage
        {...shared}
        {...found}
        sections={[{ items: found.query.data?.map(itemOf) ?? [] }]}
        onDone={productId => {
          finder.replace('');
          showLine({ productId });
        }}
      />
    );
  }
  const items = lines.map(line => {
    const product = products?.get(line.productId);
    return product ? itemOf(product) : bareItem(line);
  });
  return (
    <QuantityPage
      empty={{
        icon: 'magnify',
        title: t('lines.empty.title'),
        message: t('lines.empty.message'),
      }}
      {...page}
      {...shared}
      sections={[{ title: totalsText(lines), items }]}
      // A line just added is scrolled to once its save has come back.
      spotlight={
        shownLine && byProduct.has(shownLine.productId) ? shownLine : undefined
      }
    />
  );
}
