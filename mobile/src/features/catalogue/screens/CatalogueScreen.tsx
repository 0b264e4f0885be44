import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DcLine, OrderChannel, Product } from '@outlet-link/domain';

import { GroupedList, IconButton, Page } from '@/components';
import { drafts } from '@/data/drafts';
import { useData, useProfile, useTime } from '@/data/hooks';
import {
  linesTakenBy,
  schedule,
  suppliedLines,
  windowOf,
} from '@/data/schedule';
import {
  CutoffRow,
  ProductSearch,
  ReviewButton,
  useCategoryChoice,
} from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { ProductGrid } from '../components/ProductGrid';

export function CatalogueScreen({
  route,
  navigation,
}: ScreenProps<'Catalogue'>) {
  const { channel, search: firstSearch = '' } = route.params ?? {};
  const { t } = useTranslation();
  const time = useTime();
  const { dcId } = useProfile();
  const [search, setSearch] = useState(firstSearch);
  const supply = useData(schedule);
  const { data: allDrafts } = useData(drafts);
  const lines = channel
    ? linesTakenBy(channel, supply.data, dcId)
    : suppliedLines(supply.data);
  const { chips, categoryIds } = useCategoryChoice(lines);

  const searching = search.trim() !== '';
  const draftOf = (wanted?: OrderChannel) =>
    allDrafts?.find(draft => draft.channel === wanted);
  const draft = draftOf(channel);
  const inDraft = useMemo(
    () =>
      new Map(
        allDrafts
          ?.filter(each =>
            channel ? each.channel === channel : each.channel !== 'van_sales',
          )
          .flatMap(each =>
            each.lines.map(line => [line.productId, line] as const),
          ),
      ),
    [allDrafts, channel],
  );
  const open = useCallback(
    ({ id, dcLine }: Product) =>
      navigation.navigate('Product', { id, channel: channel ?? dcLine }),
    [channel, navigation],
  );

  return (
    <Page
      scroll={false}
      title={channel ? t(`common.dcLines.${channel}`) : t('catalogue.title')}
      actions={
        channel && (
          <IconButton
            icon="format-list-bulleted"
            label={t('catalogue.asList')}
            onPress={() => navigation.replace('OrderSheet', { channel })}
          />
        )
      }
      toolbar={
        <>
          <ProductSearch
            label={t('lines.search.label')}
            assortment={{ lines }}
            search={search}
            onSearch={setSearch}
            onPick={open}
          />
          {channel && !searching && chips}
        </>
      }
      footer={!!draft?.lines.length && <ReviewButton draft={draft} />}
    >
      {channel || searching ? (
        <ProductGrid
          {...{ lines, search, categoryIds, inDraft }}
          onOpen={open}
          onSearchAll={
            channel && channel !== 'van_sales' && searching
              ? () => navigation.push('Catalogue', { search })
              : undefined
          }
        />
      ) : (
        <GroupedList
          query={supply}
          sections={[{ title: t('catalogue.lines'), items: lines }]}
          keyOf={(line: DcLine) => line}
          empty={{ title: t('home.noLines') }}
          renderItem={line => (
            <CutoffRow
              channel={line}
              draft={draftOf(line)}
              window={windowOf(supply.data, line, time.now)}
              time={time}
              onPress={() => navigation.push('Catalogue', { channel: line })}
            />
          )}
        />
      )}
    </Page>
  );
}
