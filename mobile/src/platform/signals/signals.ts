import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { trigger } from 'react-native-haptic-feedback';

import { samplesOf, type Signal } from './sounds';
import { wavOf } from './wav';

/** One, two and three pulses. The library's own success is two, like its warning. */
const vibrations = {
  accepted: 'impactHeavy',
  duplicate: 'notificationWarning',
  wrong: 'notificationError',
} as const;

let players: Record<Signal, AudioPlayer> | undefined;

function playerOf(signal: Signal): AudioPlayer {
  const file = new File(Paths.cache, `signal-${signal}.wav`);
  file.create({ overwrite: true });
  file.write(wavOf(samplesOf(signal)));
  return createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
}

/** Loads the sounds ahead of the first scan. On a full disk, scans go on with colour and vibration. */
export function prepareSignals(): void {
  if (players) return;
  // Work phones are often muted, and the beep is how a scan is heard to count.
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  })
    .then(() => {
      players ??= {
        accepted: playerOf('accepted'),
        duplicate: playerOf('duplicate'),
        wrong: playerOf('wrong'),
      };
    })
    .catch(() => {});
}

export function giveSignal(signal: Signal): void {
  trigger(vibrations[signal], {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
  const player = players?.[signal];
  // A player stays at the end of what it has played.
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch(() => {});
}
