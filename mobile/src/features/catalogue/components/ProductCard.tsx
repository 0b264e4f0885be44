import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Amount, Product } from '@outlet-link/domain';

import { Chip, Picture, Text, Touchable } from '@/components';
import { usePhoto } from '@/data/hooks';
import { amountText, nameText } from '@/features/lines';
import { makeStyles, radius, space } from '@/theme';

interface Props {
  product: Product;
  inDraft: Amount | undefined;
  onOpen(product: Product): void;
}

export const ProductCard = memo(function ProductCard({
  product,
  inDraft,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photo = usePhoto(product.photoPaths[0], 'thumb');
  return (
    <Touchable onPress={() => onOpen(product)} style={styles.card}>
      <View style={styles.picture}>
        <Picture source={photo} size={88} />
      </View>
      <Text variant="callout">{nameText(product.name)}</Text>
      <Text variant="caption" tone="muted">
        {product.sku}
        {'\n'}
        {product.allowedUnits
          .map(unit => t(`common.units.${unit}`))
          .join(' · ')}
      </Text>
      {inDraft && (
        <View style={styles.badge}>
          <Chip solid tone="accent" label={amountText(inDraft)} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { alignItems: 'center', paddingVertical: space.sm },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
}));
