import { useTranslation } from 'react-i18next';

import { ActionRow, Notice, Row, Section } from '@/components';
import type { Draft } from '@/data/drafts';
import { useOffline } from '@/data/hooks';
import { Countdown, DraftNotices, type Ordering } from '@/features/lines';
import { useNavigation } from '@/routes';
import { documentEmblems } from '@/theme';

import { timeLeftText } from '../submitQuestions';

/** Where the draft stands, and its window, which moves on as the cut-off passes. */
export function DraftHeader({
  draft,
  ordering,
}: {
  draft: Draft;
  ordering: Ordering;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { window, time } = ordering;
  const { channel } = draft;
  return (
    <>
      {offline && !draft.unconfirmed && draft.lines.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('ordering.submit.notSubmitted')}
          message={`${t('ordering.submit.needsConnection')} ${timeLeftText(ordering)}`}
        />
      )}
      <DraftNotices draft={draft} />
      <Section title={t('ordering.window')}>
        {window ? (
          <Row
            {...documentEmblems.delivery}
            label={time.window(window.deliveryDate, window.deliverySlot)}
            detail={t('ordering.cutoff', {
              deadline: time.deadline(window.cutoffAt),
            })}
            value={<Countdown window={window} time={time} />}
          />
        ) : (
          <Row
            icon="calendar-remove"
            iconTone="muted"
            tone="muted"
            label={t('ordering.noWindow')}
          />
        )}
        <ActionRow
          actions={[
            {
              label: t('ordering.draft.sheet'),
              onPress: () => navigation.navigate('OrderSheet', { channel }),
            },
            {
              label: t('ordering.draft.catalogue'),
              onPress: () => navigation.push('Catalogue', { channel }),
            },
          ]}
        />
      </Section>
    </>
  );
}
