import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Return, ReturnMove } from '@outlet-link/domain';

import { Button, notify, SideBySide } from '@/components';
import { useAccount } from '@/data/hooks';
import { decideReturn } from '@/data/returns';
import { collectReturn } from '@/data/returnWrites';
import { ReasonSheet } from '@/features/lines';
import { useNavigation } from '@/routes';

type Props = Pick<Return, 'id' | 'number' | 'location' | 'status'>;

/** The next move of a return, for the person whose move it is. Each leads back to their list. */
export function ReturnActions({ status, ...subject }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const [rejecting, setRejecting] = useState(false);
  const { id, number } = subject;

  async function move(to: ReturnMove['status'], reason?: string) {
    if (to === 'collected') await collectReturn(account, subject);
    else await decideReturn(account, id, { status: to, reason });
    notify(t(`returns.${to}`, { number }), { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (status === 'approved') {
    return (
      <Button label={t('returns.collect')} onPress={() => move('collected')} />
    );
  }
  if (status === 'collected') {
    return (
      <Button label={t('returns.complete')} onPress={() => move('completed')} />
    );
  }
  return (
    <>
      <SideBySide>
        <Button
          variant="tonal"
          label={t('returns.reject')}
          onPress={() => setRejecting(true)}
        />
        <Button label={t('returns.approve')} onPress={() => move('approved')} />
      </SideBySide>
      <ReasonSheet
        open={rejecting}
        title={t('returns.rejectTitle', { number })}
        message={t('returns.rejectMessage')}
        confirmLabel={t('returns.reject')}
        onConfirm={reason => move('rejected', reason)}
        onClose={() => setRejecting(false)}
      />
    </>
  );
}
