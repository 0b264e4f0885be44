import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CountedLine,
  isDifference,
  unscannedPallets,
} from '@outlet-link/domain';

import {
  Button,
  IconButton,
  type ListHandle,
  ListPage,
  Notice,
  SearchBox,
  Text,
} from '@/components';
import { folded } from '@/data/core/catalogueSync';
import { ProductPictures } from '@/features/lines';
import { ScanProductButton } from '@/features/scanning';
import type { ScreenProps } from '@/routes';

import { canBeReceived, ClosedNotice } from '../components/ClosedNotice';
import { CountEditor } from '../components/CountEditor';
import { contentsKey } from '../components/DifferenceSummary';
import { type Counts, LineCounts } from '../components/LineCounts';
import { useConfirmReceipt } from '../hooks/useConfirmReceipt';
import { type Count, useCount } from '../hooks/useCount';
import { lineSections } from '../lineSections';

const differs = (line: Counts): boolean => !!line.fault || isDifference(line);

function matching(lines: CountedLine[], search = ''): CountedLine[] {
  const words = folded(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return lines;
  return lines.filter(({ name, sku }) => {
    const text = folded(`${name} ${sku}`);
    return words.every(word => text.includes(word));
  });
}

/** The open line stays in the group where it was tapped, so that it never moves under a finger. */
interface OpenLine {
  productId: string;
  differed: boolean;
}

export function CheckLinesScreen({
  route,
  navigation,
}: ScreenProps<'CheckLines'>) {
  const { t } = useTranslation();
  const { deliveryId } = route.params;
  const { query, enter } = useCount(deliveryId);
  const confirmReceipt = useConfirmReceipt();
  const [search, setSearch] = useState<string>();
  const [open, setOpen] = useState<OpenLine>();
  const list = useRef<ListHandle>(null);
  const lines = query.data?.lines;

  const sections = useMemo(
    () =>
      lineSections(
        matching(lines ?? [], search),
        line =>
          line.productId === open?.productId ? open.differed : differs(line),
        t,
      ),
    [lines, open, search, t],
  );

  const openLine = useCallback(
    (line: Counts) =>
      setOpen({ productId: line.productId, differed: differs(line) }),
    [],
  );

  function reveal(line: CountedLine | undefined) {
    if (!line) return;
    setSearch(undefined);
    openLine(line);
  }

  const scrollTo = useEffectEvent(({ productId }: OpenLine) => {
    const index = sections
      .flatMap(({ items }) => items)
      .findIndex(line => line.productId === productId);
    // At the top, the steppers stay clear of the keyboard.
    list.current?.scrollToIndex(index, { viewPosition: 0, animated: true });
  });
  useEffect(() => {
    if (open) scrollTo(open);
  }, [open]);

  function searchFor(text: string | undefined) {
    setSearch(text);
    setOpen(undefined);
    list.current?.scrollToTop();
  }

  function head({ delivery, scannedIds }: Count) {
    if (!canBeReceived(delivery)) return <ClosedNotice delivery={delivery} />;
    if (search !== undefined) return null;
    const missing = unscannedPallets(delivery.pallets, scannedIds);
    if (missing.length === 0) {
      return (
        <Text variant="callout" tone="muted" centered>
          {t('receiving.check.hint', { delivery: delivery.number })}
        </Text>
      );
    }
    return (
      <Notice
        tone="warning"
        title={t('receiving.check.unscanned', {
          count: missing.length,
          delivery: delivery.number,
        })}
        message={t(contentsKey(missing))}
        actions={[
          {
            label: t('receiving.check.scanPallets'),
            onPress: () => navigation.goBack(),
          },
        ]}
      />
    );
  }

  const lineOf = (id: string) => lines?.find(line => line.productId === id);
  const searching = search !== undefined;
  return (
    <ProductPictures lines={query.data?.delivery.lines}>
      <ListPage
        ref={list}
        title={t('receiving.check.title')}
        query={query}
        actions={
          <IconButton
            icon={searching ? 'close' : 'magnify'}
            label={t(`receiving.check.${searching ? 'closeSearch' : 'search'}`)}
            onPress={() => searchFor(searching ? undefined : '')}
          />
        }
        toolbar={
          searching && (
            <SearchBox
              autoFocus
              label={t('receiving.check.searchBox')}
              value={search}
              onChangeText={searchFor}
              trailing={
                <ScanProductButton
                  refusalOf={({ id, name }) =>
                    lineOf(id)
                      ? undefined
                      : t('receiving.check.notOnDelivery', { name })
                  }
                  onProduct={({ id }) => reveal(lineOf(id))}
                />
              }
            />
          )
        }
        above={head}
        sections={sections}
        keyOf={line => line.productId}
        renderItem={line =>
          line.productId === open?.productId ? (
            <CountEditor
              line={line}
              onChange={entry => enter(line.productId, entry)}
              onClose={() => setOpen(undefined)}
            />
          ) : (
            <LineCounts line={line} onPress={openLine} />
          )
        }
        empty={{
          icon: 'magnify',
          title: t('receiving.check.noMatches'),
          message: t('receiving.check.noMatchesHelp'),
        }}
        footer={count =>
          canBeReceived(count.delivery) && (
            <Button
              label={t('receiving.check.confirm')}
              onPress={() => {
                const faulty = count.lines.find(({ fault }) => fault);
                return faulty ? reveal(faulty) : confirmReceipt(count);
              }}
            />
          )
        }
      />
    </ProductPictures>
  );
}
