import { useTranslation } from 'react-i18next';

import { Page, Section, Tile, TileGrid } from '@/components';
import { dashboard, newestToDecide } from '@/data/dc';
import { useData, useProfile, useTime } from '@/data/hooks';
import { ReturnRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

import { OrdersToday } from '../components/OrdersToday';
import { WeeksWriteOffs } from '../components/WeeksWriteOffs';

const returnTiles = [
  { figure: 'returnsToDecide', status: 'requested', ...documentEmblems.return },
  {
    figure: 'returnsAwaitingCollection',
    status: 'approved',
    icon: 'truck-outline',
    iconTone: 'teal',
  },
  {
    figure: 'returnsToComplete',
    status: 'collected',
    icon: 'package-variant-closed-check',
    iconTone: 'success',
  },
] as const;

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { location } = useProfile();
  const time = useTime();
  const query = useData(dashboard);
  const { data: queue = [], refresh: refreshQueue } = useData(newestToDecide);
  const refresh = () => Promise.all([query.refresh(), refreshQueue()]);

  return (
    <Page title={location.name} query={{ ...query, refresh }}>
      {figures => (
        <>
          <TileGrid>
            <Tile
              {...documentEmblems.order}
              label={t('dc.dashboard.ordersToAccept')}
              count={figures.ordersToAccept}
              onPress={() => navigation.navigate('IncomingOrders')}
            />
            {returnTiles.map(({ figure, status, ...emblem }) => (
              <Tile
                key={figure}
                {...emblem}
                label={t(`dc.dashboard.${figure}`)}
                count={figures[figure]}
                onPress={() => navigation.navigate('ReturnQueue', { status })}
              />
            ))}
          </TileGrid>
          {queue.length > 0 && (
            <Section title={t('dc.dashboard.queue')}>
              {queue.map(each => (
                <ReturnRow
                  key={each.id}
                  summary={each}
                  time={time}
                  namesOutlet
                />
              ))}
            </Section>
          )}
          <OrdersToday lines={figures.lines} />
          <WeeksWriteOffs {...figures} />
        </>
      )}
    </Page>
  );
}
