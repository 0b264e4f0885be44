import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupedList, Page, SideBySide } from '@/components';
import { arrivals } from '@/data/arrivals';
import { useData } from '@/data/hooks';
import { tally } from '@/data/tally';
import { ScannerPane, TorchButton, TypeCodeButton } from '@/features/scanning';
import type { ScreenProps } from '@/routes';

import { FlagRow } from '../components/FlagRow';
import { PalletList } from '../components/PalletList';
import { deliveryTitle } from '../deliveryText';
import { useDeliveryScanner } from '../hooks/useDeliveryScanner';

export function ScanScreen({
  route,
  navigation,
}: ScreenProps<'ReceivingScan'>) {
  const { t } = useTranslation();
  const { data: known = [] } = useData(arrivals);
  const { data: counted } = useData(tally);
  const { scanner, openId, switchTo } = useDeliveryScanner(known, route.params);
  const open = known.find(({ id }) => id === openId);
  const allFlags = counted?.flags;
  // A doubtful code read before any delivery was open stays in sight.
  const flags = useMemo(
    () => allFlags?.filter(({ under }) => !under || under === openId) ?? [],
    [allFlags, openId],
  );

  return (
    <Page
      scroll={false}
      title={open ? deliveryTitle(open, t) : t('receiving.scan.title')}
      actions={<TorchButton scanner={scanner} />}
      footer={
        <SideBySide>
          <TypeCodeButton scanner={scanner} />
          {!!openId && (
            <Button
              label={t('receiving.check.title')}
              onPress={() =>
                navigation.navigate('CheckLines', { deliveryId: openId })
              }
            />
          )}
        </SideBySide>
      }
    >
      <ScannerPane
        scanner={scanner}
        hint={t(`receiving.scan.${openId ? 'palletHint' : 'hint'}`)}
      />
      {openId && counted ? (
        <PalletList
          key={openId}
          deliveryId={openId}
          known={known}
          scanned={counted.scanned}
          flags={flags}
          onCount={scanner.submit}
          onUndone={position =>
            scanner.tell({ message: t('receiving.scan.undone', { position }) })
          }
          onSwitch={switchTo}
        />
      ) : (
        !openId && (
          <GroupedList
            sections={[{ title: t('receiving.scan.needsALook'), items: flags }]}
            keyOf={flag => flag.key}
            renderItem={flag => <FlagRow flag={flag} />}
            empty={{
              icon: 'qrcode-scan',
              title: t('receiving.scan.help'),
              message: t('receiving.scan.helpMessage'),
            }}
          />
        )
      )}
    </Page>
  );
}
