import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransferSummary } from '@outlet-link/domain';

import { ListPage, Row, StatusChip, Tabs } from '@/components';
import { useData, useProfile, useTime } from '@/data/hooks';
import { transferViews } from '@/data/transfers';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

type View = keyof typeof transferViews;

const outletViews: readonly [View, View] = ['incoming', 'outgoing'];
/** A manager plans transfers between outlets too, which neither leave nor reach the DC. */
const managerViews: readonly [View, View] = ['open', 'all'];

export function TransfersScreen({ navigation }: ScreenProps<'Transfers'>) {
  const { t } = useTranslation();
  const time = useTime();
  const views = useProfile().role === 'outlet' ? outletViews : managerViews;
  const [view, setView] = useState(views[0]);
  const query = useData(transferViews[view]);

  function labelOf({ from, to }: TransferSummary) {
    if (view === 'incoming') return t('transfers.from', { place: from.name });
    if (view === 'outgoing') return t('transfers.to', { place: to.name });
    return t('transfers.between', { from: from.name, to: to.name });
  }

  return (
    <ListPage
      title={t('transfers.title')}
      query={query}
      toolbar={
        <Tabs
          label={t('transfers.title')}
          options={views.map(value => ({
            value,
            label: t(`transfers.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      sections={items => [{ items }]}
      keyOf={transfer => transfer.id}
      renderItem={transfer => (
        <Row
          label={labelOf(transfer)}
          detail={`${transfer.number} · ${t('common.lines', { count: transfer.lineCount })}\n${time.moment(transfer.createdAt)}`}
          value={<StatusChip status={transfer.status} />}
          chevron
          onPress={() => navigation.navigate('Transfer', { id: transfer.id })}
        />
      )}
      empty={{
        icon: documentEmblems.transfer.icon,
        title: t(`transfers.empty.${view}`),
        message: t('transfers.empty.message'),
      }}
    />
  );
}
