import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { radius, space, useTheme } from '@/theme';

export function StopNumber({
  number,
  done,
}: {
  number: number;
  done: boolean;
}) {
  const tone = done ? 'neutral' : 'accent';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Text variant="strong" tone={tone} centered>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 36,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
