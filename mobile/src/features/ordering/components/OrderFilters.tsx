import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dcLines, type OrdersQuery, orderStatuses } from '@outlet-link/domain';

import { Button, FilterChips, Picker, Row, Section, Sheet } from '@/components';
import type { TimeText } from '@/data/timeText';

/** The first and last delivery date of each, in days from today. */
const periods = {
  any: [],
  today: [0, 0],
  tomorrow: [1, 1],
  nextWeek: [0, 7],
  lastWeek: [-7, 0],
  lastMonth: [-30, 0],
  earlier: [undefined, -31],
} as const;
const periodNames = Object.keys(periods) as (keyof typeof periods)[];

const types = ['all', 'dc', ...dcLines, 'van_sales'] as const;
const statuses = [
  'open' as const,
  ...orderStatuses.filter(status => status !== 'draft'),
];

export interface Filters {
  type: (typeof types)[number];
  status: OrdersQuery['status'];
  period: keyof typeof periods;
}

export const noFilters: Filters = {
  type: 'all',
  status: undefined,
  period: 'any',
};

export function queryOf(
  { type, status, period }: Filters,
  time: TimeText,
): OrdersQuery {
  const [from, to] = periods[period].map(days =>
    days === undefined ? undefined : time.date(days),
  );
  const kind =
    type === 'dc' || type === 'van_sales'
      ? { type }
      : type !== 'all' && { dcLine: type };
  return { ...kind, status, from, to };
}

export function OrderFilters({
  value,
  onChange,
}: {
  value: Filters;
  onChange(value: Filters): void;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const typeLabel = (type: Filters['type']) => {
    if (type === 'all') return t('ordering.orders.allTypes');
    return type === 'dc'
      ? t('ordering.orders.dc')
      : t(`common.dcLines.${type}`);
  };
  return (
    <>
      <Section>
        <Row
          icon="filter-variant"
          label={t('ordering.orders.filters')}
          value={`${typeLabel(value.type)} · ${t(`ordering.orders.periods.${value.period}`)}`}
          chevron
          onPress={() => setOpen(true)}
        />
      </Section>
      <FilterChips
        label={t('common.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...statuses.map(status => ({
            value: status,
            label: t(`common.statuses.${status}`),
          })),
        ]}
        value={value.status}
        onChange={status => onChange({ ...value, status })}
      />
      <Sheet
        open={open}
        title={t('ordering.orders.filters')}
        onClose={() => setOpen(false)}
      >
        <Section>
          <Picker
            label={t('ordering.orders.type')}
            options={types.map(type => ({
              value: type,
              label: typeLabel(type),
            }))}
            value={value.type}
            onChange={type => onChange({ ...value, type })}
          />
          <Picker
            label={t('ordering.orders.date')}
            options={periodNames.map(period => ({
              value: period,
              label: t(`ordering.orders.periods.${period}`),
            }))}
            value={value.period}
            onChange={period => onChange({ ...value, period })}
          />
        </Section>
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
