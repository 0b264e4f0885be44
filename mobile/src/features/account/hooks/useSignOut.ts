import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { readNow } from '@/data/core/source';
import { useAccount, usePhone } from '@/data/hooks';
import { outboxCounts } from '@/data/waitingItems';

/** Signs out, after a warning if anything is still waiting to be sent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const phone = usePhone();
  const account = useAccount();
  const confirm = useConfirm();

  return async () => {
    const { waiting = 0, failed = 0 } =
      (await readNow(account, outboxCounts)) ?? {};
    const count = waiting + failed;
    if (count > 0) {
      account.outbox.sender.wake();
      const sure = await confirm({
        title: t('account.signOut.title', { count }),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.confirm'),
        cancelLabel: t('account.signOut.stay'),
        destructive: true,
      });
      if (!sure) return;
    }
    await phone.signOut();
  };
}
