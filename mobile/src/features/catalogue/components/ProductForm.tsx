import { useState } from 'react';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  type Amount,
  type OrderChannel,
  type Product,
  quantityEntry,
  readQuantity,
} from '@outlet-link/domain';

import {
  Button,
  FieldError,
  Notice,
  notify,
  notifyFailure,
  Page,
  Picker,
  Row,
  Section,
  Stepper,
  useLeaveGuard,
} from '@/components';
import { validateWith } from '@/data/formErrors';
import {
  amountText,
  needsQuestion,
  type Ordering,
  orderItem,
  quantityErrorText,
  sumText,
  useUnusualQuestion,
} from '@/features/lines';
import { useNavigation } from '@/routes';

import { PhotoCarousel } from './PhotoCarousel';
import { ProductFacts } from './ProductFacts';

interface Props {
  product: Product;
  channel: OrderChannel;
  ordering: Ordering;
}

/** A product that is in the draft already opens with that line. */
export function ProductForm({ product, channel, ordering }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmUnusual = useUnusualQuestion();
  const line = ordering.byProduct.get(product.id);
  const item = orderItem(product, line, ordering.usual.get(product.id));
  const [first] = useState(() => ({
    unit: product.allowedUnits.find(unit => unit === line?.unit) ?? item.unit,
    // A quantity in a unit that is no longer allowed must not pass into another.
    typed: String(
      line
        ? product.allowedUnits.includes(line.unit)
          ? line.qty
          : ''
        : product.minQty,
    ),
  }));

  async function save(amount: Amount | null) {
    await ordering.save({ product, amount, seen: line ?? null });
    release();
    navigation.goBack();
    const { name } = product;
    notify(
      amount
        ? t('catalogue.product.saved', {
            name,
            amount: amountText(amount),
            line: t(`common.dcLines.${channel}`),
          })
        : t('lines.removed', { name }),
      { tone: 'success' },
    );
  }

  const entry = quantityEntry(product);
  const form = useFormik({
    initialValues: first,
    validate: validateWith(entry),
    async onSubmit(values) {
      const amount = entry.parse(values);
      const doubtful = needsQuestion(item, amount, line ?? null);
      if (!doubtful || (await confirmUnusual(item, amount))) await save(amount);
    },
  });
  const { unit, typed } = form.values;
  // Formik's errors come a moment after the key press; the button must not.
  const { amount, error } = readQuantity(typed, unit, product);
  const release = useLeaveGuard(form.dirty && !!amount);

  return (
    <Page
      title={product.name}
      footer={
        <Button
          label={t(line ? 'catalogue.product.update' : 'catalogue.product.add')}
          disabled={!amount || !product.active}
          onPress={form.submitForm}
        />
      }
    >
      <PhotoCarousel paths={product.photoPaths} />
      {!product.active && (
        <Notice tone="warning" message={t('catalogue.product.delisted')} />
      )}
      <Section
        footer={
          line &&
          t('catalogue.product.inDraft', {
            amount: amountText(line),
            name: line.setByName,
          })
        }
      >
        <Picker
          label={t('catalogue.product.unit')}
          options={product.allowedUnits.map(value => ({
            value,
            label: t(`common.units.${value}`),
          }))}
          value={unit}
          onChange={value => void form.setFieldValue('unit', value)}
        />
        <Row
          label={t('catalogue.product.quantity')}
          trailing={
            <Stepper
              label={t('catalogue.product.quantity')}
              value={typed}
              min={product.minQty}
              max={product.maxQty}
              invalid={!!error}
              onChangeText={form.handleChange('typed')}
              onSubmitEditing={() => {
                if (product.active && !form.isSubmitting)
                  form.submitForm().catch(notifyFailure);
              }}
            />
          }
        />
        <FieldError error={error && quantityErrorText(error, unit, product)} />
        {amount && (
          <Row
            label={t('catalogue.product.total')}
            value={sumText(amount, product)}
          />
        )}
        {line && (
          <Row
            tone="danger"
            label={t('catalogue.product.remove')}
            onPress={() => save(null)}
          />
        )}
      </Section>
      <ProductFacts product={product} usual={item.usual} />
    </Page>
  );
}
