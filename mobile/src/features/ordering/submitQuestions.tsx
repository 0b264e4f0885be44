import {
  type DeliveryWindow,
  isBeforeCutoff,
  isUnusuallyLarge,
} from '@outlet-link/domain';

import { Chip, Notice, Row, Section, type useConfirm } from '@/components';
import type { Draft } from '@/data/drafts';
import type { TimeText } from '@/data/timeText';
import { firstFew, type Ordering, totalsText } from '@/features/lines';
import { i18n } from '@/i18n';
import { documentEmblems, lineEmblems } from '@/theme';

type Question = Parameters<ReturnType<typeof useConfirm>>[0];

const windowText = (window: DeliveryWindow, time: TimeText) =>
  time.window(window.deliveryDate, window.deliverySlot);

const submitButtons = (window: DeliveryWindow, time: TimeText) => ({
  confirmLabel: i18n.t('ordering.submit.confirm', {
    day: time.day(window.deliveryDate, 'weekday'),
  }),
  cancelLabel: i18n.t('ordering.submit.keep'),
});

export function submitQuestion(
  { channel, lines }: Draft,
  window: DeliveryWindow,
  { time, usual }: Ordering,
): Question {
  const unusual = lines
    .filter(line =>
      isUnusuallyLarge(line.pieces, usual.get(line.productId)?.medianPieces),
    )
    .map(line => line.name);
  return {
    title: i18n.t('ordering.submit.title', {
      line: i18n.t(`common.dcLines.${channel}`),
    }),
    content: (
      <>
        <Section>
          <Row
            {...documentEmblems.delivery}
            strong
            label={windowText(window, time)}
            detail={i18n.t('ordering.submit.cancelUntil', {
              deadline: time.deadline(window.cutoffAt),
            })}
          />
          <Row {...lineEmblems[channel]} label={totalsText(lines)} />
        </Section>
        {unusual.length > 0 && (
          <Notice
            tone="warning"
            message={i18n.t('ordering.submit.unusual', {
              count: unusual.length,
              names: firstFew(unusual).join(', '),
            })}
          />
        )}
      </>
    ),
    ...submitButtons(window, time),
  };
}

export function newWindowQuestion(
  was: DeliveryWindow,
  window: DeliveryWindow,
  time: TimeText,
  now: number,
): Question {
  return {
    title: isBeforeCutoff(was.cutoffAt, now)
      ? i18n.t('ordering.submit.windowChanged')
      : i18n.t('ordering.submit.cutoffPassed', {
          time: time.time(was.cutoffAt),
        }),
    message: i18n.t('ordering.submit.notYet'),
    content: (
      <Section>
        <Row
          struck
          tone="muted"
          label={windowText(was, time)}
          value={i18n.t('ordering.submit.was')}
        />
        <Row
          strong
          label={windowText(window, time)}
          value={
            <Chip tone="warning" label={i18n.t('ordering.submit.newWindow')} />
          }
        />
      </Section>
    ),
    ...submitButtons(window, time),
  };
}

export function timeLeftText({ window, time }: Ordering): string {
  if (!window) return i18n.t('ordering.submit.saved');
  return i18n.t('ordering.submit.timeLeft', {
    left: time.until(window.cutoffAt),
    window: windowText(window, time),
  });
}

export function retryQuestion(reason: string, ordering: Ordering): Question {
  return {
    title: i18n.t('ordering.submit.notSubmitted'),
    message: reason,
    content: (
      <Notice
        tone="warning"
        icon="clock-outline"
        message={timeLeftText(ordering)}
      />
    ),
    confirmLabel: i18n.t('ordering.submit.tryAgain'),
    cancelLabel: i18n.t('ordering.submit.keep'),
  };
}
