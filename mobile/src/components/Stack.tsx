import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { useGutter } from './Frame';

interface StackProps {
  gap?: keyof typeof space;
  /** Adds the page's margin, for a body that does not scroll. */
  padded?: boolean;
  children: ReactNode;
}

export function Stack({ gap = 'lg', padded, children }: StackProps) {
  const paddingHorizontal = useGutter();
  return (
    <View
      style={[
        { gap: space[gap] },
        padded && { paddingHorizontal, paddingVertical: space.lg },
      ]}
    >
      {children}
    </View>
  );
}

/** Equal shares of the width, or one under another when the text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale };
  return (
    <View style={styles.across}>
      {Children.map(
        children,
        child => child && <View style={share}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
