import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Slot } from '@outlet-link/domain';

import {
  Button,
  ListPage,
  Notice,
  Section,
  SideBySide,
  Tabs,
} from '@/components';
import { type Arrival, arrivals } from '@/data/arrivals';
import { useData, useTime } from '@/data/hooks';
import { tally } from '@/data/tally';
import { HandheldScanner } from '@/platform/HandheldScanner';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

import { groupArrivals, groupNames } from '../arrivalGroups';
import { ArrivalRow } from '../components/ArrivalRow';
import { FlagRow } from '../components/FlagRow';

function Readiness({ open }: { open: readonly Arrival[] }) {
  const { t } = useTranslation();
  const count = open.filter(({ held }) => !held).length;
  return count > 0 ? (
    <Notice tone="warning" message={t('receiving.list.notReady', { count })} />
  ) : (
    <Notice tone="success" message={t('receiving.list.ready')} />
  );
}

export function ReceivingScreen({ navigation }: ScreenProps<'Receiving'>) {
  const { t } = useTranslation();
  const time = useTime();
  const focused = useIsFocused();
  const query = useData(arrivals);
  const { scanned = {}, flags = [] } = useData(tally).data ?? {};
  const [picked, pick] = useState<Slot>();
  const chosen = picked ?? time.session;
  const today = time.date();
  const open = query.data?.filter(({ receiptId }) => !receiptId) ?? [];
  const worthALook = flags.filter(
    ({ finding }) => finding.kind !== 'duplicate',
  );

  const scan = (params: ScreenProps<'ReceivingScan'>['route']['params']) =>
    navigation.navigate('ReceivingScan', params);

  function show({ id: deliveryId, receiptId, palletCount }: Arrival) {
    if (receiptId) navigation.navigate('Receipt', { id: receiptId });
    else if (palletCount > 0) scan({ deliveryId });
    else navigation.navigate('CheckLines', { deliveryId });
  }

  function tab(slot: Slot) {
    const session = t(`common.slots.${slot}`);
    const count = open.filter(
      each => each.date === today && each.slot === slot,
    ).length;
    return {
      value: slot,
      label: count > 0 ? t('receiving.list.tab', { session, count }) : session,
    };
  }

  return (
    <ListPage
      title={t('receiving.title')}
      query={query}
      toolbar={
        <Tabs
          label={t('receiving.list.session')}
          options={[tab('AM'), tab('PM')]}
          value={chosen}
          onChange={pick}
        />
      }
      above={
        (open.length > 0 || worthALook.length > 0) && (
          <>
            {open.length > 0 && <Readiness open={open} />}
            {worthALook.length > 0 && (
              <Section title={t('receiving.scan.needsALook')}>
                {worthALook.map(flag => (
                  <FlagRow key={flag.key} flag={flag} />
                ))}
              </Section>
            )}
          </>
        )
      }
      sections={listed => {
        const view = { today, now: time.session, chosen };
        const groups = groupArrivals(listed, scanned, view);
        return groupNames.map(name => ({
          title: t(`receiving.list.${name}`),
          items: groups[name],
        }));
      }}
      keyOf={arrival => arrival.id}
      renderItem={arrival => (
        <ArrivalRow
          arrival={arrival}
          scanned={scanned[arrival.id]?.length}
          time={time}
          onPress={() => show(arrival)}
        />
      )}
      empty={{
        icon: documentEmblems.delivery.icon,
        title: t('receiving.list.empty', {
          session: t(`common.slots.${chosen}`),
        }),
        message: t('receiving.list.emptyHelp'),
      }}
      footer={
        <>
          {focused && <HandheldScanner onCode={code => scan({ code })} />}
          <SideBySide>
            <Button
              variant="tonal"
              label={t('scanning.typeCode')}
              onPress={() => scan({ typing: true })}
            />
            <Button
              icon="qrcode-scan"
              label={t('receiving.list.scan')}
              onPress={() => scan({})}
            />
          </SideBySide>
        </>
      }
    />
  );
}
