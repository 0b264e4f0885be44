export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

export const earlier = (at: Date, milliseconds: number): Date =>
  new Date(at.getTime() - milliseconds);
