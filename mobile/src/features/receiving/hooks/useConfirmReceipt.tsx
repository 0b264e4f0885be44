import { useState } from 'react';
import { Keyboard } from 'react-native';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isDifference, unscannedPallets } from '@outlet-link/domain';

import { useConfirm } from '@/components';
import { useAccount, useTime } from '@/data/hooks';
import { confirmReceipt } from '@/data/tally';
import { useNavigation } from '@/routes';

import { DifferenceSummary } from '../components/DifferenceSummary';
import type { Count } from './useCount';

const countingScreens = ['ReceivingScan', 'CheckLines'];

/** Asks only if something is wrong, queues the receipt and shows it. */
export function useConfirmReceipt(): (count: Count) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const { session } = useTime();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const [receiptId] = useState(() => account.newId());

  return async count => {
    Keyboard.dismiss();
    const missing = unscannedPallets(count.delivery.pallets, count.scannedIds);
    const differences = count.lines.filter(isDifference);
    const agreed =
      missing.length + differences.length === 0 ||
      (await confirm({
        title: t('receiving.confirm.title'),
        message: t('receiving.confirm.message', {
          delivery: count.delivery.number,
        }),
        content: (
          <DifferenceSummary missing={missing} differences={differences} />
        ),
        confirmLabel: t('receiving.confirm.yes'),
        cancelLabel: t('receiving.confirm.no'),
      }));
    if (!agreed) return;
    await confirmReceipt(account, { ...count, receiptId, session });
    // Back then leads to the list, not into a count that is over.
    navigation.dispatch(state => {
      const routes = [
        ...state.routes
          .filter(({ name }) => !countingScreens.includes(name))
          .map(({ key, name, params }) => ({ key, name, params })),
        { name: 'Receipt', params: { id: receiptId } },
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  };
}
