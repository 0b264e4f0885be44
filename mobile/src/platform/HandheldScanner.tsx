import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useInFront } from './foreground';
import type { HandheldScannerProps } from './HandheldScanner.types';

/**
 * Hears a scanner that types a code and presses Enter. A phone gives key presses
 * only to a focused field, so this is an unseen one that opens no keyboard.
 */
export function HandheldScanner({ onCode, besideField }: HandheldScannerProps) {
  return besideField ? null : <UnseenField onCode={onCode} />;
}

function UnseenField({ onCode }: Pick<HandheldScannerProps, 'onCode'>) {
  const field = useRef<TextInput>(null);
  // The field is never cleared: a phone ignores `clear()` unless React has drawn
  // every key press, and a scanner types faster than that.
  const heard = useRef('');
  const inFront = useInFront();
  useEffect(() => {
    if (inFront) field.current?.focus();
  }, [inFront]);
  return (
    <TextInput
      ref={field}
      testID="handheld-scanner"
      aria-hidden
      showSoftInputOnFocus={false}
      caretHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const code = text.startsWith(heard.current)
          ? text.slice(heard.current.length)
          : text;
        heard.current = text;
        if (code) onCode(code);
      }}
      // A tap on a list takes the focus away. Another field may keep it.
      onBlur={() => {
        if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
