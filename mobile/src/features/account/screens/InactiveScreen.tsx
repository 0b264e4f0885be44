import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page } from '@/components';
import { usePhone } from '@/data/hooks';

import { useSignOut } from '../hooks/useSignOut';

/** Covers the whole app while the server says that the signed-in account is disabled or has no role. */
export function InactiveScreen() {
  const { t } = useTranslation();
  const phone = usePhone();
  const signOut = useSignOut();
  return (
    <Page
      footer={
        <>
          <Button
            label={t('account.checkAgain')}
            onPress={() => phone.syncNow()}
          />
          <Button
            variant="plain"
            label={t('common.signOut')}
            onPress={signOut}
          />
        </>
      }
    >
      <EmptyState
        icon="account-lock-outline"
        title={t('account.inactive')}
        message={t('account.inactiveHelp')}
      />
    </Page>
  );
}
