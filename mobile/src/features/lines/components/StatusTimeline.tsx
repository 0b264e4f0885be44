import { useTranslation } from 'react-i18next';

import type { StatusEvent } from '@outlet-link/domain';

import { type Status, Timeline, type TimelineStep } from '@/components';
import { useTime } from '@/data/hooks';

const endings: readonly string[] = [
  'cancelled',
  'rejected',
  'failed',
  'voided',
];

interface Props {
  events: readonly Pick<StatusEvent, 'status' | 'at' | 'byName' | 'note'>[];
  /** The usual course of such a document. Its next step is shown as still to come. */
  course?: readonly Status[];
}

export function StatusTimeline({ events, course = [] }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const steps = events.map(({ status, at, byName, note }): TimelineStep => ({
    label: t(
      `common.statuses.${status === 'voided' ? 'void' : (status as Status)}`,
    ),
    detail: [time.moment(at), byName, note].filter(Boolean).join(' · '),
    state: endings.includes(status) ? 'stopped' : 'done',
  }));
  const reached = course.findIndex(step => step === events.at(-1)?.status);
  const next = reached < 0 ? undefined : course[reached + 1];
  if (next) steps.push({ label: t(`common.statuses.${next}`), state: 'ahead' });
  return (
    steps.length > 0 && <Timeline title={t('common.status')} steps={steps} />
  );
}
