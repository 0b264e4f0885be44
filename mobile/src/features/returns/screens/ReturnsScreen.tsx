import { useTranslation } from 'react-i18next';

import { Button, ListPage } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { outletReturns, returnForm } from '@/data/returnWrites';
import { ReturnRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

export function ReturnsScreen({ navigation }: ScreenProps<'Returns'>) {
  const { t } = useTranslation();
  const time = useTime();
  const isBegun = Boolean(useData(returnForm).data);
  return (
    <ListPage
      title={t('returns.title')}
      query={useData(outletReturns)}
      sections={items => [{ items }]}
      keyOf={summary => summary.id}
      renderItem={summary => <ReturnRow summary={summary} time={time} />}
      empty={{
        icon: documentEmblems.return.icon,
        title: t('returns.empty.title'),
        message: t('returns.empty.message'),
      }}
      footer={
        <Button
          icon={isBegun ? 'pencil-outline' : 'plus'}
          label={t(isBegun ? 'returns.resume' : 'returns.new')}
          onPress={() => navigation.navigate('NewReturn')}
        />
      }
    />
  );
}
