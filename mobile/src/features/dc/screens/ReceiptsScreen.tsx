import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptSummary } from '@outlet-link/domain';

import { ListPage, Row, Tabs, Text } from '@/components';
import { dcReceipts } from '@/data/dc';
import { useData, useTime } from '@/data/hooks';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

const views = ['differences', 'all'] as const;

export function ReceiptsScreen({ navigation }: ScreenProps<'Receipts'>) {
  const { t } = useTranslation();
  const time = useTime();
  const [view, setView] = useState<(typeof views)[number]>('differences');
  const query = useData(dcReceipts(view === 'all' ? undefined : view));

  function renderReceipt(receipt: ReceiptSummary) {
    const {
      id,
      location,
      number,
      reference,
      at,
      differenceCount,
      missingPalletCount,
    } = receipt;
    const faults = [
      differenceCount > 0 &&
        t('dc.receipts.differences', { count: differenceCount }),
      missingPalletCount > 0 &&
        t('dc.receipts.missing', { count: missingPalletCount }),
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <Row
        icon={faults ? 'alert' : 'check-circle'}
        iconTone={faults ? 'warning' : 'success'}
        label={location.name}
        detail={
          <>
            <Text variant="caption" tone="muted">
              {[number, reference, time.moment(at)].join(' · ')}
            </Text>
            <Text variant="caption" tone={faults ? 'warning' : 'muted'}>
              {faults || t('dc.receipts.asExpected')}
            </Text>
          </>
        }
        chevron
        onPress={() => navigation.navigate('Receipt', { id })}
      />
    );
  }

  return (
    <ListPage
      title={t('dc.receipts.title')}
      query={query}
      toolbar={
        <Tabs
          label={t('dc.receipts.title')}
          options={views.map(value => ({
            value,
            label: t(`dc.receipts.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      sections={items => [{ items }]}
      keyOf={receipt => receipt.id}
      renderItem={renderReceipt}
      empty={{
        icon: documentEmblems.receipt.icon,
        title: t(`dc.receipts.empty.${view}`),
      }}
    />
  );
}
