import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { CodeCamera } from '@/platform/camera/CodeCamera';
import { HandheldScanner } from '@/platform/HandheldScanner';
import { KeepAwake } from '@/platform/KeepAwake';
import { darkTheme, radius } from '@/theme';

import type { Scanner, Verdict } from '../hooks/useScanner';
import { CodeEntry } from './CodeEntry';

const tones = {
  accepted: 'success',
  duplicate: 'warning',
  wrong: 'danger',
} as const;

const flashMs = 900;

/** Lights up at each verdict, so that two in a row are seen as two. */
function Target({ verdict, side }: { verdict?: Verdict; side: number }) {
  const [faded, setFaded] = useState<Verdict>();
  useEffect(() => {
    const timer = setTimeout(() => setFaded(verdict), flashMs);
    return () => clearTimeout(timer);
  }, [verdict]);
  const signal = verdict === faded ? undefined : verdict?.signal;
  // A camera's picture is dark in either theme.
  const color = signal && darkTheme.tones[tones[signal]].color;
  return (
    <View
      style={[
        styles.target,
        { width: side, height: side },
        color && { borderColor: color, backgroundColor: `${color}40` },
      ]}
    />
  );
}

interface Props {
  scanner: Scanner;
  /** What to scan. It stands in the strip until there is a verdict. */
  hint: string;
}

/** The camera or the code field, with a strip that tells what the last code was. */
export function ScannerPane({ scanner, hint }: Props) {
  const { t } = useTranslation();
  const { verdict, typing, active } = scanner;
  const window = useWindowDimensions();
  // Large text needs the room more: the camera reads its whole picture either way.
  const share = window.fontScale > 1.3 ? 0.2 : 0.29;
  const height = Math.min(280, window.height * share);
  const action = verdict?.action;
  const idleIcon = typing ? 'keyboard-outline' : 'line-scan';
  return (
    <View>
      {active && <KeepAwake />}
      {active && (
        <HandheldScanner onCode={scanner.submit} besideField={typing} />
      )}
      <View
        accessible
        role="img"
        aria-label={t('scanning.viewfinder')}
        style={[styles.viewfinder, { height }, typing && styles.hidden]}
      >
        {scanner.cameraOn && (
          <CodeCamera
            key={scanner.attempt}
            reads={scanner.reads}
            torch={scanner.torch}
            onFrame={scanner.seeFrame}
            onState={scanner.setCamera}
          />
        )}
        <Target verdict={verdict} side={height * 0.7} />
      </View>
      <Banner
        solid
        tone={verdict?.signal ? tones[verdict.signal] : 'neutral'}
        icon={verdict?.signal ? undefined : idleIcon}
        message={
          action
            ? `${verdict.message} · ${action.label}`
            : (verdict?.message ?? (typing ? t('scanning.typeHint') : hint))
        }
        onPress={action?.onPress}
      />
      {/* Under the strip, so that a keyboard never hides the verdict. */}
      {typing && <CodeEntry scanner={scanner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#23272b',
  },
  hidden: { display: 'none' },
  target: {
    borderWidth: 4,
    borderRadius: radius.sheet,
    borderColor: 'rgba(255, 255, 255, 0.85)',
  },
});
