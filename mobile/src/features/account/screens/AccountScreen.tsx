import { useTranslation } from 'react-i18next';

import { Page, Row, Section } from '@/components';
import { useProfile } from '@/data/hooks';
import { appVersion } from '@/platform/device';
import type { ScreenProps } from '@/routes';

import { useSignOut } from '../hooks/useSignOut';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { name, email, role, location } = useProfile();
  const signOut = useSignOut();
  return (
    <Page title={t('account.title')}>
      <Section>
        <Row icon="account-circle-outline" strong label={name} detail={email} />
        <Row label={t('account.role')} value={t(`common.roles.${role}`)} />
        <Row
          label={t('account.location')}
          value={`${location.name} (${location.code})`}
        />
      </Section>
      <Section>
        <Row
          chevron
          label={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row label={t('account.version')} value={appVersion} />
      </Section>
      <Section>
        <Row tone="danger" label={t('common.signOut')} onPress={signOut} />
      </Section>
    </Page>
  );
}
