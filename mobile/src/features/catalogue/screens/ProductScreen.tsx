import { useTranslation } from 'react-i18next';

import { EmptyState, Page } from '@/components';
import { productById } from '@/data/catalogue';
import { useData } from '@/data/hooks';
import { useOrdering } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { ProductForm } from '../components/ProductForm';

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { id, channel } = route.params;
  const { t } = useTranslation();
  const ordering = useOrdering(channel);
  const product = useData(productById(id));

  // The form starts from the draft's line, so it waits for both.
  if (product.data && ordering.draft.data) {
    return (
      <ProductForm
        key={id}
        product={product.data}
        channel={channel}
        ordering={ordering}
      />
    );
  }
  return (
    <Page<unknown>
      title={t('catalogue.product.title')}
      query={product.data ? ordering.draft : product}
    >
      <EmptyState
        title={t('catalogue.product.missing')}
        message={t('catalogue.product.missingHint')}
      />
    </Page>
  );
}
