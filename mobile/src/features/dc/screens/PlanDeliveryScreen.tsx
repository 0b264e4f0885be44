import { useState } from 'react';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { limits, type OpenLine } from '@outlet-link/domain';

import { isRefusal } from '@/api/errors';
import {
  Button,
  ListPage,
  notify,
  notifyFailure,
  Page,
  Row,
  Stepper,
  useLeaveGuard,
} from '@/components';
import { validateWith } from '@/data/formErrors';
import { useAccount, useTime } from '@/data/hooks';
import { planDelivery, type Unshipped } from '@/data/planning';
import type { TimeText } from '@/data/timeText';
import type { ScreenProps } from '@/routes';

import { PlanFields } from '../components/PlanFields';
import { useUnshipped } from '../hooks/useUnshipped';
import {
  planOf,
  planSchema,
  type PlanValues,
  toShip,
  typedFor,
} from '../planForm';

type Props = ScreenProps<'PlanDelivery'>;

export function PlanDeliveryScreen(props: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const query = useUnshipped(props.route.params);
  return query.data ? (
    <PlanForm {...props} cargo={query.data} time={time} />
  ) : (
    <Page title={t('dc.plan.title')} query={query}>
      {null}
    </Page>
  );
}

function PlanForm({
  navigation,
  route,
  cargo,
  time,
}: Props & { cargo: Unshipped; time: TimeText }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [attemptId] = useState(() => account.newId());
  const today = time.date();
  const { date, slot } = cargo;

  const form = useFormik<PlanValues>({
    initialValues: {
      driverId: '',
      ...(date && slot && date >= today
        ? { date, slot }
        : { date: today, slot: time.session }),
      stop: '',
      pallets: '1',
      partial: false,
      // What the DC was out of must not ride along unnoticed with a late pallet.
      quantities: cargo.isExtra
        ? Object.fromEntries(cargo.lines.map(line => [line.productId, '0']))
        : {},
    },
    validate: validateWith(planSchema(cargo, t)),
    async onSubmit(values) {
      const plan = planOf(route.params, cargo, values);
      if (plan.lines?.every(({ qty }) => qty === 0)) {
        return notify(t('dc.plan.nothingShipped'), { tone: 'warning' });
      }
      try {
        const { id, number } = await planDelivery(account, plan, attemptId);
        notify(t('dc.plan.done', { number }), { tone: 'success' });
        release();
        navigation.replace('Dispatch', { id });
      } catch (error) {
        const arrivedEarlier = isRefusal(error, 'idempotency_key_reused');
        if (arrivedEarlier)
          notify(t('dc.plan.arrivedEarlier'), { tone: 'danger' });
        else notifyFailure(error);
        // After these two the form's figures are out of date, so no second try could be right.
        if (!arrivedEarlier && !isRefusal(error, 'invalid_status')) return;
        release();
        navigation.goBack();
      }
    },
  });
  const release = useLeaveGuard(form.dirty);

  async function submit() {
    // The field at fault may be scrolled out of sight.
    const errors = Object.keys(await form.validateForm());
    if (errors.length > 0) notify(t('dc.plan.check'), { tone: 'warning' });
    await form.submitForm();
  }

  function renderLine(line: OpenLine) {
    const field = `quantities.${line.productId}`;
    const error = (form.errors as Record<string, string>)[field];
    const { unit, qty } = toShip(line);
    const hint = cargo.isExtra
      ? t(`common.units.${unit}`)
      : t('dc.plan.unshipped', {
          amount: t(`common.quantity.${unit}`, { count: qty }),
        });
    return (
      <Row
        label={line.name}
        detail={error ?? `${line.sku}\n${hint}`}
        detailTone={error ? 'danger' : 'muted'}
        trailing={
          <Stepper
            label={line.name}
            value={typedFor(line, form.values)}
            onChangeText={typed => void form.setFieldValue(field, typed)}
            max={limits.quantity}
            invalid={Boolean(error)}
          />
        }
      />
    );
  }

  return (
    <ListPage
      title={t('dc.plan.title')}
      above={<PlanFields form={form} cargo={cargo} time={time} />}
      sections={[{ title: t('dc.plan.shipped'), items: cargo.lines }]}
      keyOf={line => line.productId}
      renderItem={renderLine}
      footer={<Button label={t('dc.plan.submit')} onPress={submit} />}
    />
  );
}
