import type { Delivery, DeliveryLine, Pallet } from './deliveries';
import { limits } from './limits';
import { readQuantity } from './quantity';
import type { ReceiptLine } from './receipts';
import { amountOf, type PackSizes, piecesOf, type Unit, units } from './units';

export const countFields = ['short', 'damaged', 'extra'] as const;
export type CountField = (typeof countFields)[number];

/** What a person entered for one line, as typed, so that a slip is shown and never guessed at. */
export interface LineEntry extends Record<CountField, string> {
  unit: Unit;
  /** The line's pieces on unscanned pallets when this was entered. */
  missingPieces: number;
}

export interface CountFault {
  field: CountField;
  cause: 'not_whole' | 'too_many';
}

export interface CountedLine extends ReceiptLine {
  orderedPieces: number;
  entry: LineEntry;
  /** While there is one, the quantities are the expected ones and mean nothing. */
  fault?: CountFault;
}

type Counts = Pick<ReceiptLine, 'receivedQty' | 'damagedQty'>;

const sizeOf = (unit: Unit, sizes: PackSizes): number =>
  piecesOf({ unit, qty: 1 }, sizes);

/** The largest unit, up to `largest`, in which each of `pieces` is a whole number. */
export function commonUnit(
  pieces: readonly number[],
  sizes: PackSizes,
  largest: Unit,
): Unit {
  const needed = pieces.map(count => amountOf(count, sizes, largest).unit);
  return units.findLast(unit => needed.includes(unit)) ?? largest;
}

/** The shipped unit and those that hold less. */
export function countingUnits(line: PackSizes & { unit: Unit }): Unit[] {
  const smaller = units.filter(
    unit => sizeOf(unit, line) < sizeOf(line.unit, line),
  );
  return [line.unit, ...smaller];
}

function entryOf(
  line: ReceiptLine,
  { receivedQty, damagedQty }: Counts,
  largest: Unit,
  missingPieces: number,
): LineEntry {
  const short = line.expectedQty - receivedQty;
  const unit = commonUnit([short, damagedQty], line, largest);
  const typed = (pieces: number): string =>
    String(Math.max(0, pieces) / sizeOf(unit, line));
  return {
    unit,
    short: typed(short),
    extra: typed(-short),
    damaged: typed(damagedQty),
    missingPieces,
  };
}

/** The most pieces that each field can hold. */
export function mostOf(line: ReceiptLine): Record<CountField, number> {
  return {
    short: line.expectedQty,
    damaged: line.receivedQty,
    extra: limits.quantity * sizeOf(line.unit, line),
  };
}

const anyCount = { allowedUnits: units, minQty: 0, maxQty: Infinity };

/** An empty field is 0. */
function readEntry(line: ReceiptLine, entry: LineEntry): Counts | CountFault {
  const pieces = { short: 0, damaged: 0, extra: 0 };
  for (const field of countFields) {
    const { amount, error } = readQuantity(entry[field], entry.unit, anyCount);
    if (amount) pieces[field] = piecesOf(amount, line);
    else if (error !== 'required') return { field, cause: 'not_whole' };
  }
  const receivedQty = line.expectedQty - pieces.short + pieces.extra;
  const most = mostOf({ ...line, receivedQty });
  const field = countFields.find(each => pieces[each] > most[each]);
  if (field) return { field, cause: 'too_many' };
  return { receivedQty, damagedQty: pieces.damaged };
}

/**
 * A shortage that includes unscanned pallets follows them as they are scanned
 * or taken back. One that was set below them is the person's own count, and stays.
 */
function withMissing(
  line: ReceiptLine,
  entry: LineEntry,
  missingPieces: number,
): LineEntry {
  if (entry.missingPieces === missingPieces) return entry;
  // The next edit starts from this entry, and is made with today's pallets in view.
  const kept = { ...entry, missingPieces };
  const counts = readEntry(line, entry);
  if ('cause' in counts) return kept;
  const ownShortage =
    line.expectedQty - counts.receivedQty - entry.missingPieces;
  if (ownShortage < 0) return kept;
  const receivedQty = Math.max(
    0,
    line.expectedQty - ownShortage - missingPieces,
  );
  const damagedQty = Math.min(counts.damagedQty, receivedQty);
  return entryOf(line, { receivedQty, damagedQty }, entry.unit, missingPieces);
}

function countLine(
  { qty: _, pieces, ...shipped }: DeliveryLine,
  onMissingPallets: number,
  saved: LineEntry | undefined,
): CountedLine {
  const line = {
    ...shipped,
    expectedQty: pieces,
    receivedQty: pieces,
    damagedQty: 0,
  };
  const untouched = {
    unit: line.unit,
    short: '0',
    damaged: '0',
    extra: '0',
    missingPieces: 0,
  };
  if (!saved && onMissingPallets === 0) return { ...line, entry: untouched };
  const entry = withMissing(
    line,
    saved ?? untouched,
    Math.min(onMissingPallets, pieces),
  );
  const counts = readEntry(line, entry);
  return 'cause' in counts
    ? { ...line, entry, fault: counts }
    : { ...line, entry, ...counts };
}

export function unscannedPallets(
  pallets: readonly Pallet[],
  scannedIds: readonly string[],
): Pallet[] {
  const scanned = new Set(scannedIds);
  return pallets.filter(({ id }) => !scanned.has(id));
}

/** Every line as it would be received now: as expected, less unscanned pallets, or as entered. */
export function countLines(
  delivery: Pick<Delivery, 'lines' | 'pallets'>,
  scannedIds: readonly string[],
  entries: Readonly<Record<string, LineEntry>>,
): CountedLine[] {
  const missing = new Map<string, number>();
  for (const pallet of unscannedPallets(delivery.pallets, scannedIds)) {
    for (const { productId, pieces } of pallet.lines ?? []) {
      missing.set(productId, (missing.get(productId) ?? 0) + pieces);
    }
  }
  return delivery.lines.map(line =>
    countLine(line, missing.get(line.productId) ?? 0, entries[line.productId]),
  );
}

/** A line is short or over, never both: a number in one field empties the other. */
export function withTyped(
  entry: LineEntry,
  field: CountField,
  typed: string,
): LineEntry {
  const opposite = { short: 'extra', extra: 'short', damaged: undefined }[
    field
  ];
  const clears = opposite && Number(typed) > 0;
  return { ...entry, [field]: typed, ...(clears && { [opposite]: '0' }) };
}

/**
 * The same pieces in another unit, or undefined if they make no whole number
 * of it. A faulty entry keeps its numbers: the unit may be what was wrong.
 */
export function withUnit(line: CountedLine, unit: Unit): LineEntry | undefined {
  if (line.fault) return { ...line.entry, unit };
  const entry = entryOf(line, line, unit, line.entry.missingPieces);
  return entry.unit === unit ? entry : undefined;
}
