import { z } from 'zod';

import { id } from './fields';

export const dcLines = [
  'grocery',
  'non_food',
  'eggs',
  'frozen',
  'fruit_veg',
] as const;
export const dcLine = z.enum(dcLines);
export type DcLine = z.infer<typeof dcLine>;

/** What has a draft and a schedule of its own: each DC line, and Van Sales. */
export const orderChannels = [...dcLines, 'van_sales'] as const;
export const orderChannel = z.enum(orderChannels);
export type OrderChannel = z.infer<typeof orderChannel>;

export const roles = ['outlet', 'driver', 'dc_manager'] as const;
export const role = z.enum(roles);
export type Role = z.infer<typeof role>;

export const locationTypes = ['outlet', 'dc', 'van'] as const;

export const locationName = z.object({
  id,
  code: z.string(),
  name: z.string(),
});
export type LocationName = z.infer<typeof locationName>;

export const location = locationName.extend({
  type: z.enum(locationTypes),
  timeZone: z.string(),
});
export type Location = z.infer<typeof location>;

export const profile = z.object({
  id,
  authUid: z.string(),
  email: z.string(),
  name: z.string(),
  role,
  /** The outlet or van of an outlet user; otherwise null. */
  locationId: id.nullable(),
  /** The DC of a driver or manager; an outlet user's home DC. */
  dcId: id.nullable(),
  active: z.boolean(),
  /** Where this person works: their outlet or van, or else their DC. */
  location,
});
export type Profile = z.infer<typeof profile>;

/** Changes when a person gets another role or workplace, and with it other data. */
export function postingOf(person: {
  role: Role;
  location: { id: string };
}): string {
  return `${person.role}:${person.location.id}`;
}
