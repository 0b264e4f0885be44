import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { limits, slots } from '@outlet-link/domain';

import {
  FieldError,
  Notice,
  Picker,
  Row,
  Section,
  Stepper,
  TextField,
} from '@/components';
import type { Unshipped } from '@/data/planning';
import type { TimeText } from '@/data/timeText';

import { noDriver, type PlanValues } from '../planForm';

interface Props {
  form: FormikProps<PlanValues>;
  cargo: Unshipped;
  time: TimeText;
}

const daysAhead = 14;

export function PlanFields({ form, cargo, time }: Props) {
  const { t } = useTranslation();
  const { values, errors } = form;
  const set =
    <Name extends keyof PlanValues>(name: Name) =>
    (value: PlanValues[Name]) =>
      void form.setFieldValue(name, value);
  const days = new Set([
    ...Array.from({ length: daysAhead }, (_, offset) => time.date(offset)),
    form.initialValues.date,
  ]);

  return (
    <>
      {cargo.isExtra && (
        <Notice message={t('dc.plan.extra', { number: cargo.number })} />
      )}
      {cargo.replaces.length > 0 && (
        <Notice
          tone="warning"
          message={t('dc.plan.replaces', {
            numbers: cargo.replaces.map(({ number }) => number).join(', '),
          })}
        />
      )}
      <Section title={`${cargo.number} · ${cargo.destination.name}`}>
        <Picker
          label={t('dc.plan.driver')}
          options={[
            ...cargo.drivers.map(({ id, name }) => ({
              value: id,
              label: name,
            })),
            { value: noDriver, label: t('dc.plan.noDriver') },
          ]}
          value={values.driverId}
          onChange={set('driverId')}
          error={form.submitCount > 0 && errors.driverId}
        />
        <Picker
          label={t('dc.plan.day')}
          options={[...days].map(value => ({
            value,
            label: time.day(value, 'short'),
          }))}
          value={values.date}
          onChange={set('date')}
        />
        <Picker
          label={t('dc.plan.slot')}
          options={slots.map(value => ({
            value,
            label: t(`common.slots.${value}`),
          }))}
          value={values.slot}
          onChange={set('slot')}
        />
        <Row
          label={t('dc.plan.pallets')}
          trailing={
            <Stepper
              label={t('dc.plan.pallets')}
              value={values.pallets}
              onChangeText={set('pallets')}
              max={limits.palletsPerDelivery}
              invalid={Boolean(errors.pallets)}
            />
          }
        />
        <FieldError error={errors.pallets} />
        <TextField
          label={t('dc.plan.stop')}
          placeholder={t('dc.plan.stopHelp')}
          inputMode="numeric"
          value={values.stop}
          onChangeText={set('stop')}
          error={errors.stop}
        />
      </Section>
      <Section>
        {(['last', 'partial'] as const).map(choice => (
          <Row
            key={choice}
            label={t(`dc.plan.${choice}`)}
            detail={t(`dc.plan.${choice}Help`)}
            selected={values.partial === (choice === 'partial')}
            onPress={() => set('partial')(choice === 'partial')}
          />
        ))}
      </Section>
    </>
  );
}
