import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@outlet-link/domain';

import { IconButton, Page } from '@/components';
import { drafts } from '@/data/drafts';
import { useData, useProfile } from '@/data/hooks';
import { linesTakenBy, schedule, suppliedLines } from '@/data/schedule';
import { ReviewButton, useCategoryChoice } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { LineList } from '../components/LineList';
import { ProductBrowser } from '../components/ProductBrowser';

export function CatalogueScreen({
  route,
  navigation,
}: ScreenProps<'Catalogue'>) {
  const { channel, search: firstSearch = '' } = route.params ?? {};
  const { t } = useTranslation();
  const { dcId } = useProfile();
  const supply = useData(schedule);
  const { data: allDrafts } = useData(drafts);
  const lines = channel
    ? linesTakenBy(channel, supply.data, dcId)
    : suppliedLines(supply.data);
  const { chips, categoryIds } = useCategoryChoice(lines);

  const draft = allDrafts?.find(each => each.channel === channel);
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

  const lineList = (
    <LineList
      drafts={allDrafts}
      onChoose={line => navigation.push('Catalogue', { channel: line })}
    />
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
      footer={!!draft?.lines.length && <ReviewButton draft={draft} />}
    >
      <ProductBrowser
        {...{ lines, firstSearch, inDraft }}
        browsing={channel ? { chips, categoryIds } : { instead: lineList }}
        onOpen={open}
        onSearchAll={
          channel && channel !== 'van_sales'
            ? search => navigation.push('Catalogue', { search })
            : undefined
        }
      />
    </Page>
  );
}
