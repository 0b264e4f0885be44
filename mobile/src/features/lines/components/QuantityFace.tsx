import { createContext, memo, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Unit } from '@outlet-link/domain';

import { Picture, Row, Text, withSteadyPress } from '@/components';
import { usePhoto } from '@/data/hooks';
import { i18n } from '@/i18n';
import { makeStyles, radius, size, space, type Tone } from '@/theme';

import { nameText } from '../lineText';

interface Entry {
  typed: string;
  unit: Unit;
  isOpen: boolean;
  isSelected: boolean;
  isInvalid: boolean;
}

/** What a digit or a search can change. It goes straight to the row's parts, past the row around them. */
interface Reading {
  name: string;
  photoPath: string | undefined;
  detail: string;
  detailTone: Tone | undefined;
  entry: Entry;
}

const Shown = createContext<Reading | null>(null);
const useReading = () => use(Shown) as Reading;

function Name() {
  return nameText(useReading().name);
}

function Photo() {
  return <Picture source={usePhoto(useReading().photoPath, 'thumb')} />;
}

function Detail() {
  const { detail, detailTone } = useReading();
  return (
    detail !== '' && (
      <Text variant="caption" tone={detailTone ?? 'muted'}>
        {detail}
      </Text>
    )
  );
}

function Quantity() {
  return <Box {...useReading().entry} />;
}

const Box = memo(function Box({
  typed,
  unit,
  isOpen,
  isSelected,
  isInvalid,
}: Entry) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.box,
        { minWidth: 76 * fontScale },
        isOpen && styles.open,
        isInvalid && styles.invalid,
      ]}
    >
      <Text
        variant="strong"
        tone={typed ? undefined : 'muted'}
        style={isSelected && !!typed && styles.selected}
      >
        {typed || '–'}
      </Text>
      <Text variant="caption" tone="muted">
        {i18n.t(`common.unitWords.${unit}`, { count: Number(typed) || 1 })}
      </Text>
    </View>
  );
});

const RowFrame = withSteadyPress(function RowFrame({
  onPress,
}: {
  onPress(): void;
}) {
  return (
    <Row
      leading={<Photo />}
      label={<Name />}
      detail={<Detail />}
      value={<Quantity />}
      onPress={onPress}
    />
  );
});

export function QuantityFace({
  sku,
  onPress,
  ...reading
}: Reading & { sku: string; onPress(): void }) {
  return (
    <View testID={`line-${sku}`}>
      <Shown value={reading}>
        <RowFrame onPress={onPress} />
      </Shown>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  open: { borderColor: tones.accent.color },
  invalid: { borderColor: tones.danger.color },
  selected: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: tones.accent.solid,
    color: colors.onSolid,
  },
}));
