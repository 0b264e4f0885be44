import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Arrival } from '@/data/arrivals';
import { useAccount, useOffline } from '@/data/hooks';
import { lookUpScan, recordScan } from '@/data/scans';
import type { Finding } from '@/data/tally';
import { useScanner, type Verdict } from '@/features/scanning';
import { type Routes, useNavigation } from '@/routes';

import { findingText, shortCode } from '../deliveryText';

const signals: Record<Finding['kind'], Verdict['signal']> = {
  counted: 'accepted',
  note: 'accepted',
  duplicate: 'duplicate',
  received: 'duplicate',
  elsewhere: 'wrong',
  void: 'wrong',
  unknown: 'wrong',
  unchecked: 'wrong',
};

/** The scanner of the back door, and the delivery that its scans have opened. */
export function useDeliveryScanner(
  known: readonly Arrival[],
  start: Routes['ReceivingScan'],
) {
  const { t } = useTranslation();
  const account = useAccount();
  const offline = useOffline();
  const navigation = useNavigation();
  const [openId, setOpenId] = useState(start.deliveryId ?? null);
  // Two labels in one frame are judged before the next render.
  const latestId = useRef(openId);
  const scans = useRef(0);

  function open(deliveryId: string): void {
    latestId.current = deliveryId;
    setOpenId(deliveryId);
  }

  function switchTo(deliveryId: string): void {
    open(deliveryId);
    scanner.tell(undefined);
  }

  /** Moves to where a finding leads, and returns the link to offer with it. */
  function follow(finding: Finding): Verdict['action'] {
    if (!('delivery' in finding)) return undefined;
    const deliveryId = finding.delivery.id;
    if (finding.kind === 'received') {
      return {
        label: t('receiving.viewReceipt'),
        onPress: () =>
          navigation.navigate('Receipt', { id: finding.receiptId }),
      };
    }
    if (finding.kind === 'note' && !finding.hasPallets) {
      if (navigation.isFocused())
        navigation.navigate('CheckLines', { deliveryId });
      return undefined;
    }
    if (finding.kind === 'note' || latestId.current === null) open(deliveryId);
    return latestId.current === deliveryId
      ? undefined
      : {
          label: t('receiving.scan.open'),
          onPress: () => switchTo(deliveryId),
        };
  }

  const scanner = useScanner({
    reads: 'labels',
    startTyping: start.typing,
    async judge(code, tell) {
      const scan = { code, under: latestId.current };
      const serial = ++scans.current;
      let finding = await recordScan(account, known, scan);
      const asked = finding.kind === 'unchecked' && !offline;
      if (asked) {
        tell({ message: t('receiving.scan.checking') });
        finding = await lookUpScan(account, scan);
      }
      const action = follow(finding);
      const text = findingText(finding, latestId.current, t);
      // A slow look-up must not seem to speak of the label now in view.
      const late = asked && serial !== scans.current;
      const message = late ? `${shortCode(code)}: ${text}` : text;
      return { signal: signals[finding.kind], message, action };
    },
  });

  const submit = useEffectEvent(scanner.submit);
  useEffect(() => {
    if (start.code) submit(start.code);
  }, [start.code]);

  return { scanner, openId, switchTo };
}
