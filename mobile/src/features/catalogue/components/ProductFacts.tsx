import { useTranslation } from 'react-i18next';

import {
  amountOf,
  formatCount,
  piecesOf,
  type Product,
  type UsualItem,
} from '@outlet-link/domain';

import { Cell, Row, Section, Text } from '@/components';
import { amountText } from '@/features/lines';

export function ProductFacts({
  product,
  usual,
}: {
  product: Product;
  usual?: UsualItem;
}) {
  const { t } = useTranslation();
  const perCarton = piecesOf({ unit: 'carton', qty: 1 }, product);
  return (
    <>
      {usual && (
        <Section>
          <Row
            label={t('catalogue.product.lastOrdered')}
            value={amountText({ unit: usual.lastUnit, qty: usual.lastQty })}
          />
          {usual.onOrderPieces > 0 && (
            <Row
              label={t('catalogue.product.onOrder')}
              value={amountText(
                amountOf(usual.onOrderPieces, product, usual.lastUnit),
              )}
            />
          )}
        </Section>
      )}
      <Section title={t('catalogue.product.details')}>
        {!!product.description && (
          <Cell>
            <Text>{product.description}</Text>
          </Cell>
        )}
        <Row
          label={t('catalogue.product.perPack')}
          value={formatCount(product.piecesPerPack)}
        />
        <Row
          label={t('catalogue.product.perCarton')}
          value={formatCount(perCarton)}
        />
        {!!product.shelfLife && (
          <Row
            label={t('catalogue.product.shelfLife')}
            value={product.shelfLife}
          />
        )}
        <Row label={t('catalogue.product.sku')} value={product.sku} />
        {!!product.barcode && (
          <Row label={t('catalogue.product.barcode')} value={product.barcode} />
        )}
      </Section>
    </>
  );
}
