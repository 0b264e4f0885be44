import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Delivery,
  type DeliveryLine,
  type Pallet,
  printedCode,
  unscannedPallets,
} from '@outlet-link/domain';

import {
  GroupedList,
  type ListSection,
  Notice,
  Row,
  useConfirm,
} from '@/components';
import type { Arrival } from '@/data/arrivals';
import { type DataQuery, useAccount } from '@/data/hooks';
import { type Flag, type Tally, unscanPallet } from '@/data/tally';
import { LineRow, ProductPictures } from '@/features/lines';

import { deliveryTitle } from '../deliveryText';
import { useHeldDelivery } from '../hooks/useHeldDelivery';
import { canBeReceived, ClosedNotice } from './ClosedNotice';
import { FlagRow } from './FlagRow';
import { PalletCount } from './PalletCount';
import { PalletRow } from './PalletRow';

interface Props {
  deliveryId: string;
  known: readonly Arrival[];
  scanned: Tally['scanned'];
  flags: readonly Flag[];
  onCount(code: string): void;
  onUndone(position: number): void;
  onSwitch(deliveryId: string): void;
}

type Item = Pallet | DeliveryLine | Flag | Arrival;

function keyOf(item: Item): string {
  if ('finding' in item) return `flag ${item.key}`;
  return 'id' in item ? item.id : item.productId;
}

interface RowsProps extends Omit<Props, 'onCount' | 'onUndone'> {
  query: DataQuery<Delivery>;
  toggle(pallet: Pallet, wasScanned: boolean): Promise<void>;
}

const Rows = memo(function Rows({
  deliveryId,
  query,
  known,
  scanned,
  flags,
  toggle,
  onSwitch,
}: RowsProps) {
  const { t } = useTranslation();
  const scannedIds = scanned[deliveryId] ?? [];
  const others = known.filter(
    each =>
      each.id !== deliveryId && !each.receiptId && scanned[each.id]?.length,
  );

  const newestFirst = ({ pallets }: Delivery): Pallet[] =>
    scannedIds
      .flatMap(id => pallets.find(pallet => pallet.id === id) ?? [])
      .reverse();

  function head(delivery: Delivery) {
    const [last] = newestFirst(delivery);
    const total = delivery.pallets.length;
    if (!canBeReceived(delivery)) return <ClosedNotice delivery={delivery} />;
    return (
      <>
        <PalletCount
          scanned={scannedIds.length}
          total={total}
          onUndo={() => last && toggle(last, true)}
        />
        {scannedIds.length === total && (
          <Notice tone="success" message={t('receiving.scan.complete')} />
        )}
      </>
    );
  }

  const sections = (delivery: Delivery): ListSection<Item>[] => [
    { title: t('receiving.scan.needsALook'), items: flags },
    { title: t('receiving.scan.others'), items: others },
    {
      title: t('receiving.scan.stillToScan'),
      items: unscannedPallets(delivery.pallets, scannedIds),
    },
    { title: t('receiving.scan.scanned'), items: newestFirst(delivery) },
    {
      title: t('common.lines', { count: delivery.lines.length }),
      items: delivery.lines,
    },
  ];

  function renderItem(item: Item) {
    if ('finding' in item) return <FlagRow flag={item} />;
    if ('productId' in item) return <LineRow line={item} />;
    if ('palletCount' in item) {
      return (
        <Row
          chevron
          label={deliveryTitle(item, t)}
          value={t('receiving.scan.count', {
            scanned: scanned[item.id]?.length ?? 0,
            total: item.palletCount,
          })}
          onPress={() => onSwitch(item.id)}
        />
      );
    }
    return (
      <PalletRow
        pallet={item}
        scanned={scannedIds.includes(item.id)}
        onToggle={toggle}
      />
    );
  }

  return (
    <GroupedList
      query={query}
      above={head}
      sections={delivery => (canBeReceived(delivery) ? sections(delivery) : [])}
      keyOf={keyOf}
      renderItem={renderItem}
    />
  );
});

/** What is under the camera: the count, the flags, the pallets and the delivery's lines. */
export function PalletList({ onCount, onUndone, onSwitch, ...shown }: Props) {
  const { deliveryId } = shown;
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const query = useHeldDelivery(deliveryId);

  // The rows keep their callbacks, so that a verdict is painted without drawing them again.
  const latest = useRef({ onCount, onUndone, onSwitch });
  latest.current = { onCount, onUndone, onSwitch };
  const switchTo = useCallback((id: string) => latest.current.onSwitch(id), []);
  const toggle = useCallback(
    async (pallet: Pallet, wasScanned: boolean) => {
      const { position, qrCode } = pallet;
      if (wasScanned) {
        await unscanPallet(account, deliveryId, pallet);
        return latest.current.onUndone(position);
      }
      const byHand = await confirm({
        title: t('receiving.scan.byHand.title', { position }),
        message: t('receiving.scan.byHand.message', {
          code: printedCode(qrCode),
        }),
        confirmLabel: t('receiving.scan.byHand.confirm'),
      });
      if (byHand) latest.current.onCount(qrCode);
    },
    [account, confirm, deliveryId, t],
  );

  return (
    <ProductPictures lines={query.data?.lines}>
      <Rows {...shown} query={query} toggle={toggle} onSwitch={switchTo} />
    </ProductPictures>
  );
}
