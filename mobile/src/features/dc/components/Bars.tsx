import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { formatCount } from '@outlet-link/domain';

import { fontFamily, space, type Tone, typography, useTheme } from '@/theme';

interface Props {
  /** All that the picture says, for screen readers. */
  label: string;
  series: readonly { label: string; tone: Tone }[];
  /** `values` follow the order of `series`, and are stacked. */
  bars: readonly { label: string; values: readonly number[] }[];
}

const barHeight = 30;
const axisHeight = 56;
const legendHeight = 26;

export function Bars({ label, series, bars }: Props) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const height =
    bars.length * barHeight +
    axisHeight +
    (series.length > 1 ? legendHeight : 0);
  const { fontSize } = typography.caption;
  return (
    <View
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart<Record<string, string | number>>
          accessibilityLabel={label}
          orientation="horizontal"
          mode="stacked"
          width={width}
          height={height}
          data={bars.map(bar => ({
            label: bar.label,
            ...Object.fromEntries(bar.values.entries()),
          }))}
          xKey="label"
          series={series.map((each, index) => ({
            yKey: String(index),
            label: each.label,
            color: tones[each.tone].color,
          }))}
          labelStrategy="show"
          barRadius={3}
          yTickCount={3}
          formatYLabel={tick =>
            Number.isInteger(tick) ? formatCount(tick) : ''
          }
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.separator,
            axis: colors.separator,
            text: colors.text,
            mutedText: colors.muted,
            typography: {
              fontFamily,
              axisLabelSize: fontSize,
              legendLabelSize: fontSize,
            },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: space.sm, marginBottom: space.sm },
});
