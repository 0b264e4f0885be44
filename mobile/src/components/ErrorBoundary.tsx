import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Text } from './Text';

function Crashed({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <Text variant="caption" tone="muted" centered selectable>
        {error.message}
      </Text>
    </Page>
  );
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { error?: Error }
> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Crashed
        error={error}
        onRetry={() => this.setState({ error: undefined })}
      />
    );
  }
}
