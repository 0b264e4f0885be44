export type Signal = 'accepted' | 'duplicate' | 'wrong';

export const sampleRate = 22_050;

/** A rest has no pitch. */
type Note = [hertz: number, ms: number];

/** They differ in pitch, rhythm and direction, to be told apart beside a running truck. */
const tunes: Record<Signal, Note[]> = {
  accepted: [
    [1_568, 60],
    [2_093, 110],
  ],
  duplicate: [
    [880, 80],
    [0, 70],
    [880, 80],
  ],
  wrong: [
    [392, 200],
    [294, 340],
  ],
};

const fadeSamples = 120;

function play([hertz, ms]: Note): number[] {
  const length = Math.round((sampleRate * ms) / 1_000);
  return Array.from({ length }, (_, at) => {
    const phase = (2 * Math.PI * hertz * at) / sampleRate;
    // A phone's speaker carries the overtone where it loses the low note.
    const wave = 0.7 * Math.sin(phase) + 0.25 * Math.sin(3 * phase);
    return wave * Math.min(1, at / fadeSamples, (length - at) / fadeSamples);
  });
}

export function samplesOf(signal: Signal): Float32Array<ArrayBuffer> {
  return Float32Array.from(tunes[signal].flatMap(play));
}
