import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliverySummary, DeliveryTarget } from '@outlet-link/domain';

import {
  Button,
  EmptyState,
  Page,
  Row,
  Section,
  SideBySide,
  useConfirm,
} from '@/components';
import { canMove, moveDeliveries } from '@/data/deliveryMoves';
import { useAccount, useData, useTime } from '@/data/hooks';
import { statusOf, type Stop, stopOf } from '@/data/stops';
import { ReasonSheet, ReturnRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { CarriedDelivery } from '../components/CarriedDelivery';
import { loadText } from '../loadText';

export function StopScreen({ route }: ScreenProps<'Stop'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const time = useTime();
  const query = useData(stopOf(route.params.key));
  const [failing, setFailing] = useState<DeliverySummary[]>([]);

  async function mark(
    stop: Stop,
    moved: DeliverySummary[],
    status: DeliveryTarget,
  ) {
    if (status === 'failed') return setFailing(moved);
    const sure =
      status === 'departed' ||
      (await confirm({
        title: t('driving.confirmDelivered.title', {
          outlet: stop.location.name,
        }),
        message: t('driving.confirmDelivered.message', {
          load: loadText(moved, t),
        }),
        confirmLabel: t('driving.confirmDelivered.confirm'),
      }));
    if (sure) await moveDeliveries(account, moved, status);
  }

  function buttonFor(stop: Stop, status: DeliveryTarget) {
    // One that has failed is not swept along when the rest are handed over.
    const moved = stop.deliveries.filter(
      each =>
        canMove(each, status) &&
        (each.status !== 'failed' || statusOf(stop) === 'failed'),
    );
    return (
      moved.length > 0 && (
        <Button
          variant={status === 'failed' ? 'tonal' : 'primary'}
          label={t(`driving.markStop.${status}`, { count: moved.length })}
          onPress={() => mark(stop, moved, status)}
        />
      )
    );
  }

  return (
    <Page
      title={
        query.data
          ? t('driving.stopNumber', { number: query.data.stopSeq })
          : t('driving.stop')
      }
      query={query}
      footer={stop =>
        stop &&
        statusOf(stop) !== 'delivered' && (
          <SideBySide>
            {buttonFor(stop, 'failed')}
            {buttonFor(
              stop,
              statusOf(stop) === 'planned' ? 'departed' : 'delivered',
            )}
          </SideBySide>
        )
      }
    >
      {stop =>
        stop ? (
          <>
            <Section>
              <Row
                icon="store-outline"
                strong
                label={stop.location.name}
                detail={`${stop.location.code} · ${time.window(stop.date, stop.slot)}`}
              />
            </Section>
            {stop.deliveries.map(delivery => (
              <CarriedDelivery
                key={delivery.id}
                delivery={delivery}
                onMark={
                  stop.deliveries.length > 1
                    ? status => mark(stop, [delivery], status)
                    : undefined
                }
              />
            ))}
            {stop.returns.length > 0 && (
              <Section title={t('driving.returnsTitle')}>
                {stop.returns.map(each => (
                  <ReturnRow key={each.id} summary={each} time={time} />
                ))}
              </Section>
            )}
            <ReasonSheet
              open={failing.length > 0}
              title={t('driving.failTitle')}
              message={t('driving.failMessage')}
              confirmLabel={t('driving.markStop.failed', {
                count: failing.length,
              })}
              onConfirm={reason =>
                moveDeliveries(account, failing, 'failed', reason)
              }
              onClose={() => setFailing([])}
            />
          </>
        ) : (
          <EmptyState
            title={t('driving.gone.title')}
            message={t('driving.gone.message')}
          />
        )
      }
    </Page>
  );
}
