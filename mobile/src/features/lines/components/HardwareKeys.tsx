import { type RefObject, useEffect, useRef, useSyncExternalStore } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Keying } from '../keying';

interface Props {
  keying: Keying;
  field: RefObject<TextInput | null>;
  onStep(by: number): void;
  onHide(): void;
}

/** What was typed between two texts, wherever the caret stood. */
function inserted(before: string, after: string): string {
  let at = 0;
  while (at < before.length && before[at] === after[at]) at++;
  return after.slice(at, at + after.length - before.length);
}

/**
 * An unseen field that hears a hardware keyboard. It is never cleared, and only
 * its changes are read: a phone drops a clearing that the next key overtakes,
 * which would turn 4, Enter, 5 into 4 and 45.
 */
export function HardwareKeys({ keying, field, onStep, onHide }: Props) {
  const { t } = useTranslation();
  const heard = useRef('');
  const name = useSyncExternalStore(
    keying.subscribe,
    () => keying.entry?.item.product.name ?? '',
  );
  useEffect(() => {
    function focusNewEntry() {
      if (keying.entry?.selected) field.current?.focus();
    }
    focusNewEntry();
    return keying.subscribe(focusNewEntry);
  }, [keying, field]);

  function hear(text: string) {
    const before = heard.current;
    heard.current = text;
    if (text.length < before.length) return keying.erase();
    for (const key of inserted(before, text).toLowerCase()) {
      if (key === 'u') keying.switchUnit();
      else if (key === 'l') keying.repeatLast();
      else keying.pressDigit(key);
    }
  }

  const shortcuts: Record<string, (() => void) | undefined> = {
    ArrowDown: () => onStep(1),
    ArrowUp: () => onStep(-1),
    Escape: onHide,
  };

  return (
    <TextInput
      ref={field}
      aria-label={t('lines.quantityOf', { name })}
      onChangeText={hear}
      onKeyPress={event => {
        const { key } = event.nativeEvent;
        // An empty field has no change to report.
        if (key === 'Backspace' && heard.current === '') keying.erase();
        const shortcut = shortcuts[key];
        if (!shortcut) return;
        // The arrows would also move the caret.
        event.preventDefault();
        shortcut();
      }}
      onSubmitEditing={() => onStep(1)}
      submitBehavior="submit"
      blurOnSubmit={false}
      inputMode="none"
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoComplete="off"
      caretHidden
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { ...StyleSheet.absoluteFill, opacity: 0 },
});
