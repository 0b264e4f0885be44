import { View } from 'react-native';

import { makeStyles, radius, type Tone, useTheme } from '@/theme';

interface Props {
  label: string;
  value: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, total, tone = 'accent' }: Props) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = total > 0 ? Math.min(100, (100 * value) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tones[tone].color },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.separator },
  fill: { height: 6, borderRadius: radius.pill },
}));
