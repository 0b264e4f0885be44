import { createContext, memo, use } from 'react';
import { View } from 'react-native';

import { type Amount, type Product, units } from '@outlet-link/domain';

import { Chip, Picture, Text, Touchable, withSteadyPress } from '@/components';
import { usePhoto } from '@/data/hooks';
import { amountText, nameText } from '@/features/lines';
import { i18n } from '@/i18n';
import { makeStyles, radius, space } from '@/theme';

interface Props {
  product: Product;
  inDraft: Amount | undefined;
  onOpen(product: Product): void;
}

/** Each search gives every card another product. It goes straight to the face, past the button around it. */
const Shown = createContext<Props | null>(null);

const unitNames = Object.fromEntries(
  units.map(unit => [unit, i18n.t(`common.units.${unit}`)]),
);

function Thumbnail() {
  const { product } = use(Shown) as Props;
  return (
    <Picture source={usePhoto(product.photoPaths[0], 'thumb')} size={88} />
  );
}

function Face() {
  const { product, inDraft } = use(Shown) as Props;
  const styles = useStyles();
  return (
    <>
      <Text variant="callout">{nameText(product.name)}</Text>
      <Text variant="caption" tone="muted">
        {`${product.sku}\n${product.allowedUnits.map(unit => unitNames[unit]).join(' · ')}`}
      </Text>
      {inDraft && (
        <View style={styles.badge}>
          <Chip solid tone="accent" label={amountText(inDraft)} />
        </View>
      )}
    </>
  );
}

const CardButton = withSteadyPress(function CardButton({
  onPress,
}: {
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.picture}>
        <Thumbnail />
      </View>
      <Face />
    </Touchable>
  );
});

export const ProductCard = memo(function ProductCard(props: Props) {
  return (
    <Shown value={props}>
      <CardButton onPress={() => props.onOpen(props.product)} />
    </Shown>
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
