import { createContext, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Unit } from '@outlet-link/domain';

import { Picture, Row, Text, withSteadyPress } from '@/components';
import { usePhoto } from '@/data/hooks';
import { i18n } from '@/i18n';
import { makeStyles, radius, size, space, type Tone } from '@/theme';

import { nameText } from '../lineText';

/** What a key can change. It goes straight to the row's two texts, past the row around them. */
interface Reading {
  detail: string;
  detailTone: Tone | undefined;
  typed: string;
  unit: Unit;
  isOpen: boolean;
  isSelected: boolean;
  isInvalid: boolean;
}

const Shown = createContext<Reading | null>(null);

function Detail() {
  const { detail, detailTone } = use(Shown) as Reading;
  return (
    detail !== '' && (
      <Text variant="caption" tone={detailTone ?? 'muted'}>
        {detail}
      </Text>
    )
  );
}

function Box() {
  const { typed, unit, isOpen, isSelected, isInvalid } = use(Shown) as Reading;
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
}

interface FrameProps {
  sku: string;
  name: string;
  photoPath: string | undefined;
  onPress(): void;
}

const RowFrame = withSteadyPress(function RowFrame({
  sku,
  name,
  photoPath,
  onPress,
}: FrameProps) {
  return (
    <Row
      testID={`line-${sku}`}
      leading={<Picture source={usePhoto(photoPath, 'thumb')} />}
      label={nameText(name)}
      detail={<Detail />}
      value={<Box />}
      onPress={onPress}
    />
  );
});

export function QuantityFace({
  reading,
  ...frame
}: FrameProps & { reading: Reading }) {
  return (
    <Shown value={reading}>
      <RowFrame {...frame} />
    </Shown>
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
