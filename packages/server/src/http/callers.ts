import type { Profile, Role } from '@outlet-link/domain';

import { Refusal } from './refusal';

export interface Person<R extends Role = Role> {
  kind: R;
  profileId: string;
  name: string;
  signInId: string;
  /** Where they work: an outlet user's outlet or van, or else their DC. */
  locationId: string;
  /** Their DC, or their outlet's home DC. */
  dcId: string;
  profile: Profile;
}

export type SystemKind = 'back_office' | 'warehouse';

/** A program that holds one of the two keys. */
export interface System<K extends SystemKind = SystemKind> {
  kind: K;
  profileId: null;
  name: string;
}

export type CallerKind = Role | SystemKind;

export type Caller<Kind extends CallerKind = CallerKind> = Kind extends Role
  ? Person<Kind>
  : Kind extends SystemKind
    ? System<Kind>
    : never;

/** Who may call a route. Every route states it. */
export type Access = 'public' | readonly CallerKind[];

/** Whose documents a caller sees; null puts no limit on that side. */
export function scopeOf(caller: Caller): {
  locationId: string | null;
  dcId: string | null;
} {
  if (caller.profileId === null) return { locationId: null, dcId: null };
  return caller.kind === 'outlet'
    ? { locationId: caller.locationId, dcId: null }
    : { locationId: null, dcId: caller.dcId };
}

export function isInScope(
  caller: Caller,
  document: { locationId: string; dcId: string | null },
): boolean {
  const { locationId, dcId } = scopeOf(caller);
  return (
    (!locationId || locationId === document.locationId) &&
    (!dcId || dcId === document.dcId)
  );
}

/** A queued write names its author and workplace, and is never booked to another. */
export function checkAuthor(caller: Caller, input: unknown): void {
  if (caller.profileId === null) return;
  const { authorId, locationId } = (input ?? {}) as Record<string, unknown>;
  if (authorId && authorId !== caller.profileId) {
    throw new Refusal('wrong_author', 'This was saved by another account.');
  }
  if (locationId && locationId !== caller.locationId) {
    throw new Refusal(
      'wrong_location',
      `This was saved for another location; you now work at ${caller.profile.location.name}.`,
    );
  }
}
