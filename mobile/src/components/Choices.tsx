import { useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { makeStyles, radius, size, space } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the whole group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice of many, on a line that scrolls sideways. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  // A screen may open on a choice that lies beyond the edge, where nobody would see the filter.
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.x + layout.width <= Math.min(width, size.readable)) return;
    scroller.current?.scrollTo({ x: layout.x - size.touch, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.chipTarget}
              onLayout={event => chosen && reveal(event)}
            >
              <View style={[styles.chip, chosen && styles.chosenChip]}>
                <Text
                  variant="callout"
                  tone={chosen ? 'onSolid' : 'neutral'}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** Two to four views of one screen. */
export function Tabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Equal shares would break words, so crowded tabs take what they need, on two lines if they must.
  const flexBasis = options.length * fontScale > 3 ? 'auto' : 0;
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tabTarget, { flexBasis }]}
          >
            <View style={[styles.tab, chosen && styles.chosenTab]}>
              <Text
                variant="callout"
                tone={chosen ? undefined : 'neutral'}
                centered
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ dark, colors, tones }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { flexDirection: 'row', paddingHorizontal: space.lg - space.xs },
  chipTarget: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  chosenChip: { backgroundColor: tones.accent.solid },
  label: { fontWeight: '600' },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card + 3,
    backgroundColor: dark ? colors.field : tones.neutral.tint,
  },
  tabTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    padding: 3,
    borderRadius: radius.card + 3,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
  },
  chosenTab: { backgroundColor: dark ? tones.neutral.solid : colors.card },
}));
