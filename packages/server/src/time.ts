export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

export const earlier = (at: Date, milliseconds: number): Date =>
  new Date(at.getTime() - milliseconds);

/** A phone's clock may be wrong, but nothing happens after now, or before the step that it follows. */
export function plausibleTime(
  claimed: string | undefined,
  notBefore: string,
  now: Date,
): Date {
  if (!claimed) return now;
  const time = Math.max(Date.parse(claimed), Date.parse(notBefore));
  return new Date(Math.min(time, now.getTime()));
}

const longestWait = 120 * day;

/** For a document that follows no other. A time months ago is a clock that was reset, and says nothing. */
export function plausibleSaveTime(
  claimed: string | undefined,
  now: Date,
): Date {
  const time = claimed ? new Date(claimed) : now;
  return time > now || time < earlier(now, longestWait) ? now : time;
}
