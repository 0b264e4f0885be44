import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { limits } from '@outlet-link/domain';

import {
  Button,
  Row,
  Section,
  TextField,
  useConfirm,
  useGutter,
} from '@/components';
import { openSettings } from '@/platform/camera/CodeCamera';
import { space } from '@/theme';

import type { Scanner } from '../hooks/useScanner';

function CameraTrouble({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function explainBrowserSettings() {
    const again = await confirm({
      title: t('scanning.browserSettings.title'),
      message: t('scanning.browserSettings.steps'),
      confirmLabel: t('scanning.tryCamera'),
      cancelLabel: t('common.close'),
    });
    if (again) scanner.restartCamera();
  }

  const denied = scanner.camera === 'denied';
  return (
    <Row
      icon="camera-off-outline"
      iconTone="muted"
      tone="action"
      label={t(denied ? 'scanning.openSettings' : 'scanning.tryCamera')}
      detail={t(denied ? 'scanning.denied' : 'scanning.unavailable')}
      onPress={
        denied
          ? (openSettings ?? explainBrowserSettings)
          : scanner.restartCamera
      }
    />
  );
}

/** Stays open and keeps the focus, for one code after another. */
export function CodeEntry({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const paddingHorizontal = useGutter();
  const { active, field } = scanner;

  // Also on coming back: a phone gives a handheld's keys only to a focused field.
  useEffect(() => {
    if (active) field.current?.focus();
  }, [active, field]);

  function submit(code: string) {
    setTyped('');
    scanner.submit(code);
    field.current?.focus();
  }

  return (
    <View style={[styles.entry, { paddingHorizontal }]}>
      <Section>
        <View style={styles.line}>
          <View style={styles.field}>
            <TextField
              ref={field}
              label={t(`scanning.${scanner.reads}.field`)}
              placeholder={t(`scanning.${scanner.reads}.example`)}
              value={typed}
              onChangeText={setTyped}
              // A handheld's Enter can outrun the state.
              onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              maxLength={limits.codeCharacters}
              enterKeyHint="go"
              submitBehavior="submit"
              blurOnSubmit={false}
            />
          </View>
          <Button
            variant="plain"
            label={t('scanning.submit')}
            disabled={typed.trim() === ''}
            onPress={() => submit(typed)}
          />
        </View>
        {scanner.blocked && <CameraTrouble scanner={scanner} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
