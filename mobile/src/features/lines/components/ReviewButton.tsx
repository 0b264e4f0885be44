import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import type { Draft } from '@/data/drafts';
import { useNavigation } from '@/routes';

export function ReviewButton({ draft: { channel, lines } }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('lines.review', { count: lines.length })}
      onPress={() => navigation.navigate('Draft', { channel }, { pop: true })}
    />
  );
}
