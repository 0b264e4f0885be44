import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@outlet-link/domain';

import { ListPage } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { orderList } from '@/data/orders';
import { OrderRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

import {
  type Filters,
  noFilters,
  OrderFilters,
  queryOf,
} from '../components/OrderFilters';

export function OrdersScreen({ route }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const time = useTime();
  const [filters, setFilters] = useState<Filters>({
    ...noFilters,
    ...route.params,
  });
  const wanted = queryOf(filters, time);
  const query = useData(orderList(wanted));
  return (
    <ListPage
      title={t('ordering.orders.title')}
      query={query}
      toolbar={<OrderFilters value={filters} onChange={setFilters} />}
      sections={items => [{ items }]}
      keyOf={(order: OrderSummary) => order.id}
      renderItem={order => <OrderRow order={order} time={time} />}
      empty={
        Object.values(wanted).some(Boolean)
          ? {
              icon: 'filter-variant',
              title: t('ordering.orders.noMatches'),
              action: {
                label: t('ordering.orders.clear'),
                onPress: () => setFilters(noFilters),
              },
            }
          : {
              icon: documentEmblems.order.icon,
              title: t('ordering.orders.empty'),
              message: t('ordering.orders.emptyHint'),
            }
      }
    />
  );
}
