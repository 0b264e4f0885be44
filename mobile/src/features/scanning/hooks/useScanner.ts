import { useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { TextInput } from 'react-native';

import type { CameraState, CodeKind } from '@/platform/camera/camera.types';
import { giveSignal, prepareSignals } from '@/platform/signals/signals';
import type { Signal } from '@/platform/signals/sounds';

import { Sightings } from '../sightings';

/** What a code turned out to be. */
export interface Verdict {
  /** None while the code is still being checked. */
  signal?: Signal;
  message: string;
  action?: { label: string; onPress(): unknown };
}

interface Settings {
  reads: CodeKind;
  /** The same for a code that was scanned, typed or sent by a handheld. `tell` gives an interim verdict. */
  judge(
    code: string,
    tell: (verdict: Verdict) => void,
  ): Promise<Verdict | undefined>;
  startTyping?: boolean;
}

export type Scanner = ReturnType<typeof useScanner>;

/** The state that ScannerPane, TorchButton and TypeCodeButton share. */
export function useScanner({ reads, judge, startTyping = false }: Settings) {
  const active = useIsFocused();
  const [camera, setCamera] = useState<CameraState>('starting');
  const [prefersTyping, setPrefersTyping] = useState(startTyping);
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [verdict, setVerdict] = useState<Verdict>();
  const [sightings] = useState(() => new Sightings());
  const field = useRef<TextInput>(null);

  useEffect(prepareSignals, []);

  function tell(next: Verdict | undefined): void {
    if (next?.signal) giveSignal(next.signal);
    setVerdict(next);
  }

  function submit(code: string): void {
    if (code.trim() === '') return;
    judge(code, tell).then(tell, (error: Error) =>
      tell({ signal: 'wrong', message: error.message }),
    );
  }

  const blocked = camera === 'denied' || camera === 'unavailable';
  return {
    reads,
    active,
    camera,
    setCamera,
    blocked,
    attempt,
    restartCamera(): void {
      setPrefersTyping(false);
      setAttempt(attempt + 1);
    },
    /** A blocked camera stays mounted, to notice that it has been allowed. */
    cameraOn: active && (blocked || !prefersTyping),
    typing: blocked || prefersTyping,
    setPrefersTyping,
    field,
    torch,
    setTorch,
    verdict,
    tell,
    submit,
    seeFrame(codes: string[]): void {
      sightings.newIn(codes, performance.now()).forEach(submit);
    },
  };
}
