import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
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
  const ending = order?.events.find(event => event.status !== 'draft');
  const submitted = ending?.status === 'submitted';

  const wentThrough = awaited && submitted && ending.by === me.id;
  useEffect(() => {
    if (wentThrough) showSubmitted(id);
  }, [id, showSubmitted, wentThrough]);

  if (!order || !ending || wentThrough) return null;
  const { byName: name } = ending;
  return submitted ? (
    <Notice
      message={t('ordering.draft.submittedBy', { name, number: order.number })}
      actions={[
        {
          label: t('ordering.draft.viewOrder'),
          onPress: () => navigation.navigate('Order', { id }),
        },
      ]}
    />
  ) : (
    <Notice message={t('ordering.draft.discardedBy', { name })} />
  );
}
