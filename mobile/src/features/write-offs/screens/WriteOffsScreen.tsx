import { useTranslation } from 'react-i18next';

import { Button, ListPage, Row, StatusChip } from '@/components';
import { useData, useProfile, useTime } from '@/data/hooks';
import { keptFields, writeOffList } from '@/data/writeOffs';
import { totalsText } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

export function WriteOffsScreen({ navigation }: ScreenProps<'WriteOffs'>) {
  const { t } = useTranslation();
  const isOutlet = useProfile().role === 'outlet';
  const time = useTime();
  const query = useData(writeOffList);
  const halfFilled = useData(keptFields).data;

  return (
    <ListPage
      title={t('writeOffs.title')}
      query={query}
      sections={items => [{ items }]}
      keyOf={({ id }) => id}
      renderItem={({ id, number, reason, location, unsent, ...writeOff }) => (
        <Row
          {...documentEmblems.writeOff}
          label={[number, t(`common.reasons.${reason}`)]
            .filter(Boolean)
            .join(' · ')}
          detail={[
            ...(isOutlet ? [] : [location.name]),
            // Beside a chip, one line would break between a number and its word.
            [
              time.moment(writeOff.at ?? writeOff.createdAt),
              totalsText(writeOff),
            ].join(unsent ? '\n' : ' · '),
          ].join('\n')}
          value={unsent && <StatusChip status={unsent} />}
          chevron
          onPress={() => navigation.navigate('WriteOff', { id })}
        />
      )}
      empty={{
        icon: documentEmblems.writeOff.icon,
        title: t('writeOffs.empty.title'),
        message: t(`writeOffs.empty.${isOutlet ? 'outlet' : 'manager'}`),
      }}
      footer={
        isOutlet && (
          <Button
            icon={halfFilled ? 'pencil-outline' : 'plus'}
            label={t(halfFilled ? 'writeOffs.resume' : 'writeOffs.new')}
            onPress={() => navigation.navigate('NewWriteOff')}
          />
        )
      }
    />
  );
}
