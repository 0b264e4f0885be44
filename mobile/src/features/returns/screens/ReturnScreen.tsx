import { useTranslation } from 'react-i18next';

import { returnMoves } from '@outlet-link/domain';

import { Notice, Row, Section } from '@/components';
import { useData, useProfile } from '@/data/hooks';
import { returnDetail } from '@/data/returnWrites';
import { LinesPage, ProgressChips, StatusTimeline } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { ReturnActions } from '../components/ReturnActions';

const course = ['requested', 'approved', 'collected', 'completed'] as const;

export function ReturnScreen({ route }: ScreenProps<'Return'>) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useData(returnDetail(route.params.id));
  return (
    <LinesPage
      title={query.data?.number ?? t('returns.detail')}
      query={query}
      actions={({ status, unsent }) => (
        <ProgressChips status={unsent ? undefined : status} unsent={unsent} />
      )}
      above={({
        number,
        kind,
        location,
        dcName,
        note,
        rejectionReason,
        events,
        unsent,
      }) => (
        <>
          {!number && unsent === 'waiting' && (
            <Notice message={t('returns.waiting')} />
          )}
          {rejectionReason && (
            <Notice
              tone="danger"
              title={t('returns.rejectedBecause')}
              message={rejectionReason}
            />
          )}
          <Section>
            <Row label={t('returns.kind')} value={t(`returns.kinds.${kind}`)} />
            <Row label={t('common.from')} value={location.name} />
            {dcName && <Row label={t('common.to')} value={dcName} />}
            {!!note && <Row label={t('common.note')} detail={note} />}
          </Section>
          <StatusTimeline events={events} course={course} />
        </>
      )}
      remarkOf={({ reason }) => t(`common.reasons.${reason}`)}
      footer={({ id, number, location, status, unsent }) =>
        number &&
        !unsent &&
        Object.values(returnMoves).some(
          ({ from, by }) => from === status && by === role,
        ) && <ReturnActions {...{ id, number, location, status }} />
      }
    />
  );
}
