import type { Slot } from '@outlet-link/domain';

import type { Arrival } from '@/data/arrivals';
import type { Tally } from '@/data/tally';

export const groupNames = [
  'begun',
  'overdue',
  'today',
  'received',
  'later',
] as const;
export type GroupName = (typeof groupNames)[number];

interface View {
  today: string;
  /** The session that the clock is in. */
  now: Slot;
  /** The session whose tab is chosen. */
  chosen: Slot;
}

/** The chosen session hides nothing that is begun, late or not yet sent. */
function groupOf(
  { id, date, slot, receiptId, queuedReceipt }: Arrival,
  scanned: Tally['scanned'],
  { today, now, chosen }: View,
): GroupName | undefined {
  if (!receiptId && scanned[id]) return 'begun';
  if (!receiptId && date < today) return 'overdue';
  const missedMorning = date === today && slot === 'AM' && now === 'PM';
  if (!receiptId && missedMorning) return 'overdue';
  if (queuedReceipt) return 'received';
  if (slot !== chosen) return undefined;
  if (receiptId) return 'received';
  return date === today ? 'today' : 'later';
}

export function groupArrivals(
  arrivals: readonly Arrival[],
  scanned: Tally['scanned'],
  view: View,
): Record<GroupName, Arrival[]> {
  const groups: Record<GroupName, Arrival[]> = {
    begun: [],
    overdue: [],
    today: [],
    received: [],
    later: [],
  };
  for (const arrival of arrivals) {
    const name = groupOf(arrival, scanned, view);
    if (name) groups[name].push(arrival);
  }
  const receivedAt = (arrival: Arrival): number =>
    Date.parse(arrival.receivedAt ?? '');
  groups.received.sort((a, b) => receivedAt(b) - receivedAt(a));
  return groups;
}
