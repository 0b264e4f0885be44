/** Blur or a hand in the way hides a label for less than this. */
const awayMs = 2_000;

/** Turns a stream of frames into scans: a code held in view counts once. */
export class Sightings {
  /** Since when each code has been out of view; null while it is in view. */
  private readonly goneSince = new Map<string, number | null>();

  /** The codes that this frame brings newly into view. */
  newIn(frame: readonly string[], now: number): string[] {
    // Only a frame without the code starts its clock, so a slow phone raises no false warning.
    for (const [code, since] of this.goneSince) {
      if (since === null) this.goneSince.set(code, now);
      else if (now - since >= awayMs) this.goneSince.delete(code);
    }
    const fresh = [...new Set(frame)].filter(code => !this.goneSince.has(code));
    for (const code of frame) this.goneSince.set(code, null);
    return fresh;
  }
}
