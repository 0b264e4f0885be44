import { useTranslation } from 'react-i18next';

import type { Transfer } from '@outlet-link/domain';

import { Button, Row, Section, StatusChip } from '@/components';
import { useData, useProfile } from '@/data/hooks';
import { needsDelivery } from '@/data/planning';
import { transferDetail } from '@/data/transfers';
import { DispatchSection, LinesPage, StatusTimeline } from '@/features/lines';
import type { ScreenProps } from '@/routes';

const course = ['open', 'in_transit', 'received'] as const;

export function TransferScreen({ navigation, route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const { role, dcId, location } = useProfile();
  const query = useData(transferDetail(route.params.id));
  const isPlanner = role === 'dc_manager' && query.data?.dcId === dcId;

  function nextStep(transfer: Transfer) {
    if (isPlanner && needsDelivery(transfer)) {
      return (
        <Button
          label={t('dc.plan.title')}
          onPress={() =>
            navigation.navigate('PlanDelivery', { toId: transfer.id })
          }
        />
      );
    }
    const arriving = transfer.deliveries.find(
      ({ voided, receiptId }) => !voided && !receiptId,
    );
    return (
      arriving &&
      transfer.to.id === location.id && (
        <Button
          label={t('transfers.receive')}
          onPress={() =>
            navigation.navigate(
              arriving.palletCount > 0 ? 'ReceivingScan' : 'CheckLines',
              { deliveryId: arriving.id },
            )
          }
        />
      )
    );
  }

  return (
    <LinesPage
      title={query.data?.number ?? t('transfers.detail')}
      query={query}
      actions={({ status }) => <StatusChip status={status} />}
      above={({ from, to, events, deliveries }) => (
        <>
          <Section>
            <Row label={t('common.from')} value={from.name} />
            <Row label={t('common.to')} value={to.name} />
          </Section>
          {isPlanner && <DispatchSection deliveries={deliveries} />}
          <StatusTimeline events={events} course={course} />
        </>
      )}
      footer={nextStep}
    />
  );
}
