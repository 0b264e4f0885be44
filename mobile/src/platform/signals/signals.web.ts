import { sampleRate, samplesOf, type Signal } from './sounds';

/** Milliseconds on, off, on. */
const vibrations: Record<Signal, number[]> = {
  accepted: [60],
  duplicate: [60, 80, 60],
  wrong: [450],
};

let speaker: AudioContext | undefined;

const openSpeaker = (): AudioContext => (speaker ??= new AudioContext());

const buffers: Partial<Record<Signal, AudioBuffer>> = {};

function bufferOf(signal: Signal): AudioBuffer {
  const samples = samplesOf(signal);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

const afterOpeningMs = 500;

/** Opening the speaker blocks the page, so it comes after the screen is drawn and before the first scan. */
export function prepareSignals(): void {
  setTimeout(openSpeaker, afterOpeningMs);
}

export function giveSignal(signal: Signal): void {
  // Safari has no vibration.
  navigator.vibrate?.(vibrations[signal]);
  const context = openSpeaker();
  if (context.state !== 'running') void context.resume();
  const buffer = (buffers[signal] ??= bufferOf(signal));
  const sound = new AudioBufferSourceNode(context, { buffer });
  sound.connect(context.destination);
  sound.start();
}
