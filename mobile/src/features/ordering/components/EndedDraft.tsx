import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, notify } from '@/components';
import { useData, useProfile } from '@/data/hooks';
import { orderDetail } from '@/data/orders';
import { useNavigation } from '@/routes';

import { useShowSubmitted } from '../hooks/useSubmit';

interface Props {
  id: string;
  /** This phone's submit of it went unanswered. */
  awaited: boolean;
}

/** Says what became of the draft that was on screen a moment ago. */
export function EndedDraft({ id, awaited }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSubmitted = useShowSubmitted();
  const me = useProfile();
  const { data: order } = useData(orderDetail(id));
  const ending = order?.events[0];
  const submitted = ending?.status === 'submitted';

  const wentThrough = awaited && submitted && ending.by === me.id;
  useEffect(() => {
    if (wentThrough) showSubmitted(id);
  }, [id, showSubmitted, wentThrough]);

  const name = ending?.byName ?? '';
  const message =
    order && submitted
      ? t('ordering.draft.submittedBy', { name, number: order.number })
      : t('ordering.draft.discardedBy', { name });
  // Someone far down a long list sees only that its quantities have gone.
  const byColleague = !!ending && ending.by !== me.id;
  useEffect(() => {
    if (byColleague) notify(message, { tone: 'warning' });
  }, [byColleague, message]);

  if (!ending || wentThrough) return null;
  return (
    <Notice
      message={message}
      actions={[
        submitted && {
          label: t('ordering.draft.viewOrder'),
          onPress: () => navigation.navigate('Order', { id }),
        },
      ]}
    />
  );
}
