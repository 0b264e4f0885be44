import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Text } from './Text';

export function FieldError({ error }: { error: string | false | undefined }) {
  if (!error) return null;
  return (
    <Text
      variant="caption"
      tone="danger"
      role="alert"
      aria-live="polite"
      style={styles.error}
    >
      {error}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
