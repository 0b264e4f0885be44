import type { WriteKind } from '@/outbox/writeKind';

import { driverMoves } from './deliveryMoves';
import { draftEdits } from './draftEdits';
import { receiptWrites } from './receipts';
import { returnCollections, returnRequests } from './returnWrites';
import { newWriteOffs } from './writeOffs';

/** Every kind of write that the outbox can hold. One that was ever released stays, so that its items drain. */
export const writeKinds: readonly WriteKind[] = [
  draftEdits,
  receiptWrites,
  newWriteOffs,
  returnRequests,
  returnCollections,
  driverMoves,
];
