import { useTranslation } from 'react-i18next';

import { Cell, ProgressBar, Section, Text } from '@/components';

/** Stands above a list of products during the first load, when some may still be missing. */
export function CatalogueLoad({
  done,
  total,
}: {
  done: number;
  total: number;
}) {
  const { t } = useTranslation();
  const label = total
    ? t('lines.loading.progress', { done, total })
    : t('lines.loading.starting');
  return (
    <Section>
      <Cell>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <ProgressBar label={label} value={done} total={total || 1} />
      </Cell>
    </Section>
  );
}
