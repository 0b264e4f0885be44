import { useTranslation } from 'react-i18next';

import { Button, ListPage, Section } from '@/components';
import { draftOf } from '@/data/drafts';
import { useData, useTime } from '@/data/hooks';
import { vanSalesOrders } from '@/data/orders';
import { schedule, windowOf } from '@/data/schedule';
import { CutoffRow, OrderRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { lineEmblems } from '@/theme';

const channel = 'van_sales';

export function VanSalesScreen({ navigation }: ScreenProps<'VanSales'>) {
  const { t } = useTranslation();
  const time = useTime();
  const query = useData(vanSalesOrders);
  const { data: draft } = useData(draftOf(channel));
  const { data: supply } = useData(schedule);
  const isBegun = Boolean(draft?.lines.length);
  const openDraft = () => navigation.navigate('Draft', { channel });

  return (
    <ListPage
      title={t('common.dcLines.van_sales')}
      query={query}
      above={
        <Section title={t('ordering.vanSales.next')}>
          <CutoffRow
            channel={channel}
            draft={draft}
            window={windowOf(supply, channel, time.now)}
            time={time}
            onPress={openDraft}
          />
        </Section>
      }
      sections={items => [{ title: t('ordering.vanSales.list'), items }]}
      keyOf={order => order.id}
      renderItem={order => <OrderRow order={order} time={time} />}
      empty={{
        icon: lineEmblems.van_sales.icon,
        title: t('ordering.vanSales.empty'),
        message: t('ordering.vanSales.emptyHint'),
      }}
      footer={
        <Button
          icon={isBegun ? 'pencil-outline' : 'plus'}
          label={t(`ordering.vanSales.${isBegun ? 'resume' : 'new'}`)}
          onPress={openDraft}
        />
      }
    />
  );
}
