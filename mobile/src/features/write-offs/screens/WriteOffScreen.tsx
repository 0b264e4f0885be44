import { useTranslation } from 'react-i18next';

import { PhotoCell, Row, Section, StatusChip } from '@/components';
import { useData, usePhoto, useTime } from '@/data/hooks';
import { waitingPhoto } from '@/data/waitingItems';
import { writeOffDetail } from '@/data/writeOffs';
import { LinesPage } from '@/features/lines';
import type { ScreenProps } from '@/routes';

export function WriteOffScreen({ navigation, route }: ScreenProps<'WriteOff'>) {
  const { t } = useTranslation();
  const time = useTime();
  const query = useData(writeOffDetail(route.params.id));
  const sentPhoto = usePhoto(query.data?.photoPath, 'full');
  const seq = query.data?.outboxSeq;
  const unsentPhoto = useData(waitingPhoto(seq)).data;
  const photo = sentPhoto ?? unsentPhoto;

  return (
    <LinesPage
      title={query.data?.number ?? t('writeOffs.one')}
      query={query}
      above={({
        reason,
        note,
        location,
        createdAt,
        at = createdAt,
        createdByName,
        unsent,
      }) => (
        <Section>
          {unsent && seq !== undefined && (
            <Row
              label={t('common.status')}
              value={<StatusChip status={unsent} />}
              chevron
              onPress={() => navigation.navigate('WaitingItem', { seq })}
            />
          )}
          <Row
            label={t('common.reason')}
            value={t(`common.reasons.${reason}`)}
          />
          <Row label={t('writeOffs.outlet')} value={location.name} />
          <Row label={t('writeOffs.recorded')} value={time.moment(at)} />
          {time.moment(createdAt) !== time.moment(at) && (
            <Row label={t('common.arrived')} value={time.moment(createdAt)} />
          )}
          <Row label={t('writeOffs.by')} value={createdByName} />
          {!!note && <Row label={t('common.note')} detail={note} />}
        </Section>
      )}
      below={
        photo && (
          <Section title={t('common.photo.title')}>
            <PhotoCell photo={photo} />
          </Section>
        )
      }
    />
  );
}
