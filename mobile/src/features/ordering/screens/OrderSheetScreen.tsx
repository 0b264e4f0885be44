import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import { IconButton } from '@/components';
import { useData, useProfile } from '@/data/hooks';
import { usualProducts } from '@/data/usualItems';
import {
  Countdown,
  DraftNotices,
  orderItem,
  ProductSearch,
  QuantityPage,
  QuantityRow,
  ReviewButton,
  useCategoryChoice,
  useKeying,
  useOrdering,
  useProductSearch,
} from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { EndedDraft } from '../components/EndedDraft';
import { useEndedDraft } from '../hooks/useEndedDraft';
import { faultText, setByText } from '../lineNotes';

export function OrderSheetScreen({
  route,
  navigation,
}: ScreenProps<'OrderSheet'>) {
  const { channel } = route.params;
  const { t } = useTranslation();
  const [scannedSku, setScannedSku] = useState<string>();
  const wantsFocus = useRef(false);
  const { draft, byProduct, usual, from, window, time, save } =
    useOrdering(channel);
  const keying = useKeying(draft.data?.lines, save);
  const me = useProfile();
  const ended = useEndedDraft(draft.data);

  const usualGroups = useData(usualProducts(from));
  const hasUsual = usualGroups.data?.length !== 0;
  const { chips, categoryIds, isLead } = useCategoryChoice(
    from,
    hasUsual ? t('lines.categories.usual') : undefined,
  );
  const finder = useProductSearch({ lines: from }, categoryIds);
  const { search, found: listed } = finder;

  const searching = search.trim() !== '';
  const showsUsual = isLead && !searching;
  const groups = showsUsual
    ? (usualGroups.data ?? [])
    : [{ title: undefined, products: listed.query.data ?? [] }];
  const itemOf = (product: Product) =>
    orderItem(product, byProduct.get(product.id), usual.get(product.id));
  const hasNotices = !!draft.data?.notices.length;

  return (
    <QuantityPage<unknown>
      {...listed}
      keying={keying}
      // Leaves the box empty for the next scan.
      onDone={search === scannedSku ? () => finder.replace('') : undefined}
      title={t(`common.dcLines.${channel}`)}
      // No row is offered before the draft says what it holds.
      query={draft.data ? (showsUsual ? usualGroups : listed.query) : draft}
      showing={`${search} ${showsUsual} ${categoryIds?.join()}`}
      actions={
        <>
          <Countdown window={window} time={time} />
          <IconButton
            icon="view-grid-outline"
            label={t('ordering.sheet.asGrid')}
            onPress={() => navigation.replace('Catalogue', { channel })}
          />
        </>
      }
      toolbar={
        <>
          <ProductSearch
            label={t('lines.search.label')}
            finder={finder}
            wantsFocus={wantsFocus}
            onPick={product => {
              finder.replace(product.sku);
              setScannedSku(product.sku);
              void keying.moveTo(itemOf(product));
            }}
          />
          {!searching && chips}
        </>
      }
      above={
        (listed.above || ended || hasNotices) && (
          <>
            {listed.above}
            {ended && <EndedDraft {...ended} />}
            {draft.data && <DraftNotices draft={draft.data} />}
          </>
        )
      }
      sections={
        draft.data
          ? groups.map(({ title, products }) => ({
              title,
              items: products.map(itemOf),
            }))
          : []
      }
      renderItem={item => {
        const line = byProduct.get(item.product.id);
        return (
          <QuantityRow
            {...item}
            history
            keying={keying}
            remark={line && setByText(line, me)}
            fault={line?.fault ? faultText(line, line.fault, item) : undefined}
          />
        );
      }}
      footer={!!draft.data?.lines.length && <ReviewButton draft={draft.data} />}
    />
  );
}
