import { useTranslation } from 'react-i18next';

import {
  canCancel,
  limits,
  type Line,
  openOrderStatuses,
  type Order,
} from '@outlet-link/domain';

import { Notice, notify, Row, Section, useConfirm } from '@/components';
import { editDraft } from '@/data/drafts';
import { useAccount } from '@/data/hooks';
import { planRepeat } from '@/data/orderAgain';
import { cancelOrder } from '@/data/orders';
import type { TimeText } from '@/data/timeText';
import { firstFew } from '@/features/lines';
import { useNavigation } from '@/routes';

const namesOf = (lines: Line[]) => lines.map(line => line.name);

function Names({ title, names }: { title: string; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <Section title={title}>
      {names.map((name, at) => (
        <Row key={at} label={name} />
      ))}
    </Section>
  );
}

/** What the outlet can do with its own order. Cancel goes as the cut-off passes. */
export function OrderActions({
  order,
  time,
}: {
  order: Order;
  time: TimeText;
}) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id, number, cutoffAt } = order;
  const cancellable = canCancel(order, time.now);

  async function orderAgain() {
    const { draft, changes, unavailable, present } = await planRepeat(
      account,
      order,
    );
    const { channel } = draft;
    const count = changes.length;
    if (draft.lines.length + count > limits.linesPerDocument) {
      throw new Error(t('lines.tooMany', { count: limits.linesPerDocument }));
    }
    const stillComing = openOrderStatuses.includes(order.status);
    // Lines mixed into a started draft could only be taken out again one by one.
    const isPlainCopy =
      count === order.lines.length && draft.lines.length === 0 && !stillComing;
    const agreed =
      isPlainCopy ||
      (await confirm({
        title: count
          ? t('ordering.again.title', {
              count,
              line: t(`common.dcLines.${channel}`),
            })
          : t('ordering.again.nothing'),
        message:
          count > 0 && draft.lines.length > 0
            ? t('ordering.again.started', { count: draft.lines.length })
            : undefined,
        content: (
          <>
            {stillComing && count > 0 && (
              <Notice
                tone="warning"
                message={t('ordering.again.stillComing', { number })}
              />
            )}
            <Names
              title={t('ordering.again.unavailable')}
              names={namesOf(unavailable)}
            />
            <Names
              title={t('ordering.again.present')}
              names={firstFew(namesOf(present))}
            />
          </>
        ),
        confirmLabel: t(
          count ? 'ordering.again.confirm' : 'lines.notices.open',
        ),
      }));
    if (!agreed) return;
    if (count) await editDraft(account, draft, changes);
    navigation.navigate('Draft', { channel });
  }

  async function cancel() {
    const sure = await confirm({
      title: t('ordering.order.cancelTitle', { number }),
      message: t('ordering.order.cancelMessage'),
      confirmLabel: t('ordering.order.cancel'),
      cancelLabel: t('ordering.order.keep'),
      destructive: true,
    });
    if (!sure) return;
    await cancelOrder(account, id);
    notify(t('ordering.order.cancelled', { number }));
  }

  return (
    <Section
      footer={
        cancellable && cutoffAt
          ? `${t('ordering.submit.cancelUntil', { deadline: time.deadline(cutoffAt) })}.`
          : undefined
      }
    >
      <Row
        tone="action"
        label={t('ordering.again.action')}
        onPress={orderAgain}
      />
      {cancellable && (
        <Row
          tone="danger"
          label={t('ordering.order.cancel')}
          onPress={cancel}
        />
      )}
    </Section>
  );
}
