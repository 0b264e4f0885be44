import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, KitProvider, Loading, Page } from '@/components';
import { PhoneProvider } from '@/data/hooks';
import type { Phone } from '@/data/phone';
import { Root } from '@/navigation/Root';
import { StorageUnavailable } from '@/platform/sqlite';

import { startPhone } from './startPhone';

// Android can mount the app again in a process that still runs, and a second
// Phone would be a second sender on the same outbox.
let starting: Promise<Phone> | undefined;

function Started() {
  const { t } = useTranslation();
  const [phone, setPhone] = useState<Phone>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    if (error) return;
    starting ??= startPhone();
    starting.then(setPhone, (cause: Error) => {
      starting = undefined;
      setError(cause);
    });
  }, [error]);

  if (phone) {
    return (
      <PhoneProvider phone={phone}>
        <Root />
      </PhoneProvider>
    );
  }
  return (
    <Page>
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('account.start.failed')}
          message={
            error instanceof StorageUnavailable
              ? t(`account.start.${error.reason}`)
              : error.message
          }
          action={{
            label: t('common.retry'),
            onPress: () => setError(undefined),
          }}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}

export function App() {
  return (
    <KitProvider>
      <Started />
    </KitProvider>
  );
}
