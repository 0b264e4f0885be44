import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { makeStyles, radius, space } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      variant="overline"
      tone="muted"
      role="heading"
      aria-level={2}
      style={useStyles().title}
    >
      {children}
    </Text>
  );
}

export function SectionFooter({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="muted" style={useStyles().footer}>
      {children}
    </Text>
  );
}

/** The hairline that each row draws along its own top. */
export function Separator() {
  return <View style={useStyles().separator} />;
}

interface CardProps {
  /** A virtual list draws a card in slices, of which only the ends are round. */
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

export function Card({ first = true, last = true, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, first && styles.top, last && styles.bottom]}>
      <View style={first && styles.withoutTopLine}>{children}</View>
    </View>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** An inset card of rows. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <View>
      {!!title && <SectionTitle>{title}</SectionTitle>}
      <Card>{children}</Card>
      {!!footer && <SectionFooter>{footer}</SectionFooter>}
    </View>
  );
}

/** A padded row of a Section, for content that is not a Row. */
export function Cell({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  return (
    <View>
      <View style={[useStyles().cell, style]}>{children}</View>
      <Separator />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  title: { paddingHorizontal: space.lg, paddingBottom: 6 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
  card: { backgroundColor: colors.card },
  top: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  // Pulls the first row's hairline out of sight, so no row needs to know its place.
  withoutTopLine: { marginTop: -StyleSheet.hairlineWidth },
  separator: {
    position: 'absolute',
    top: 0,
    left: space.lg,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
  },
  cell: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
