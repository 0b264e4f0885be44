import {
  type Amount,
  isUnusuallyLarge,
  type Line,
  piecesOf,
  type Product,
  type QuantityError,
  type QuantityRule,
  readQuantity,
  sameAmount,
  type Unit,
  type UsualItem,
} from '@outlet-link/domain';

import type { LineChange, LineProduct } from '@/data/lineChanges';

/** A product in a list of quantities, with or without a line so far. */
export interface QuantityItem {
  product: LineProduct & Partial<Pick<Product, 'photoPaths'>>;
  rule: QuantityRule;
  /** Offered while there is no line. */
  unit: Unit;
  line?: Line;
  usual?: UsualItem;
}

/** The row being keyed. */
export interface Entry {
  item: QuantityItem;
  /** The row's value when it was opened: what an invalid entry falls back to. */
  before: Amount | null;
  /** What is saved now. It differs from `before` if the app was left half-way. */
  saved: Amount | null;
  unit: Unit;
  text: string;
  /** The next digit replaces the text rather than extending it. */
  selected: boolean;
  touched: boolean;
  /** Next was refused. The digits that follow were meant for the next row, so they are ignored. */
  held?: boolean;
}

export interface KeyingHost {
  save(change: LineChange): Promise<void>;
  saveFailed(error: unknown): void;
  /** Asks about a quantity far above the usual one. */
  confirm(item: QuantityItem, amount: Amount): Promise<boolean>;
  /** An invalid entry was left, and the row is as it was before. */
  dropped(entry: Entry, error: QuantityError): void;
}

type Reading = { amount: Amount | null } | { error: QuantityError };

/** A cleared entry is valid: it removes the line. */
export function readEntry({ text, unit, item }: Entry): Reading {
  const { amount, error } = readQuantity(text, unit, item.rule);
  return error && error !== 'required' ? { error } : { amount: amount ?? null };
}

/** Once a large quantity has been confirmed, it is the measure of the next change. */
export function needsQuestion(
  { product, usual }: Pick<QuantityItem, 'product' | 'usual'>,
  amount: Amount,
  before: Amount | null,
): boolean {
  const earlier = before ? piecesOf(before, product) : 0;
  const median = usual?.medianPieces;
  return isUnusuallyLarge(
    piecesOf(amount, product),
    isUnusuallyLarge(earlier, median) ? earlier : median,
  );
}

export const isInvalid = (entry: Entry): boolean =>
  entry.touched && 'error' in readEntry(entry);

const mostDigits = 6;

/**
 * Keys quantities down a list. It lives outside React so that a key press
 * draws one row, and so that the next key never waits for a save.
 */
export class Keying {
  entry?: Entry;
  private asking = false;
  /** Saves that the list does not show yet. */
  private readonly ahead = new Map<string, LineChange & { done?: true }>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly host: KeyingHost) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  amountOf({ product, line }: QuantityItem): Amount | null {
    const ahead = this.ahead.get(product.id);
    return ahead ? ahead.amount : (line ?? null);
  }

  /** What the rows show already, though the list's own lines do not have it yet. */
  changesAhead(): LineChange[] {
    return [...this.ahead.values()];
  }

  /** The list has been read again, so it now shows every finished save. */
  caughtUp(): void {
    for (const [id, { done }] of this.ahead) if (done) this.ahead.delete(id);
    this.show(this.entry);
  }

  type(text: string): void {
    this.edit({ text, selected: false });
  }

  pressDigit(digit: string): void {
    const { entry } = this;
    if (!entry || entry.held) return;
    const kept = entry.selected || entry.text === '0' ? '' : entry.text;
    if (kept.length < mostDigits) this.type(kept + digit);
  }

  erase(): void {
    const { entry } = this;
    if (!entry) return;
    this.type(entry.selected || entry.held ? '' : entry.text.slice(0, -1));
  }

  /** Asked before going on. An invalid entry holds its row until it is put right. */
  holdsRow(): boolean {
    const { entry } = this;
    if (!entry || !isInvalid(entry)) return false;
    this.show({ ...entry, held: true });
    return true;
  }

  switchUnit(): void {
    if (!this.entry) return;
    const { allowedUnits } = this.entry.item.rule;
    const next = allowedUnits.indexOf(this.entry.unit) + 1;
    const unit = allowedUnits[next % allowedUnits.length];
    if (unit !== this.entry.unit) this.edit({ unit });
  }

  repeatLast(): void {
    const usual = this.entry?.item.usual;
    if (!usual) return;
    this.edit({
      unit: usual.lastUnit,
      text: String(usual.lastQty),
      selected: true,
    });
  }

  /** Saves what is typed and keeps the row open: the app may be killed while it is away. */
  saveSoFar(): void {
    const { entry } = this;
    if (!entry?.touched) return;
    const reading = readEntry(entry);
    const saved = 'error' in reading ? entry.before : reading.amount;
    this.show({ ...entry, saved });
    this.save(entry, saved);
  }

  /**
   * Saves the open row and opens `next`, or none. Unless there is a question,
   * both happen before this returns. False: the person chose to change the row.
   */
  async moveTo(next?: QuantityItem): Promise<boolean> {
    const { entry } = this;
    if (this.asking) return false;
    if (next && next.product.id === entry?.item.product.id) {
      this.show({ ...entry, selected: true, held: false });
      return true;
    }
    if (entry?.touched) {
      const reading = readEntry(entry);
      if ('error' in reading) {
        this.save(entry, entry.before);
        this.host.dropped(entry, reading.error);
      } else {
        const { amount } = reading;
        const doubtful =
          amount && needsQuestion(entry.item, amount, entry.before);
        if (doubtful && !(await this.ask(entry, amount))) return false;
        // Even if it looks unchanged: a colleague may have set the line since the row was opened.
        if (amount) this.send(entry, amount);
        else this.save(entry, null);
      }
    }
    this.show(next && this.opened(next, this.amountOf(next)));
    return true;
  }

  private async ask(entry: Entry, amount: Amount): Promise<boolean> {
    this.asking = true;
    const confirmed = await this.host.confirm(entry.item, amount);
    this.asking = false;
    if (!confirmed) {
      this.save(this.entry ?? entry, entry.before);
      this.show(this.opened(entry.item, entry.before));
    }
    return confirmed;
  }

  private opened(item: QuantityItem, before: Amount | null): Entry {
    return {
      item,
      before,
      saved: before,
      unit: before?.unit ?? item.unit,
      text: before ? String(before.qty) : '',
      selected: true,
      touched: false,
    };
  }

  private edit(change: Partial<Entry>): void {
    if (!this.entry || this.asking) return;
    this.show({ ...this.entry, ...change, touched: true, held: false });
  }

  private save(entry: Entry, amount: Amount | null): void {
    if (!sameAmount(amount, entry.saved)) this.send(entry, amount);
  }

  private send(entry: Entry, amount: Amount | null): void {
    const { product } = entry.item;
    const change = { product, amount, seen: entry.saved };
    this.ahead.set(product.id, change);
    const isLatest = () => this.ahead.get(product.id) === change;
    this.host.save(change).then(
      () => isLatest() && this.ahead.set(product.id, { ...change, done: true }),
      (error: unknown) => {
        if (isLatest()) this.ahead.delete(product.id);
        // Back to the row, with its text, so that nothing passes for saved.
        this.show(entry);
        this.host.saveFailed(error);
      },
    );
  }

  private show(entry: Entry | undefined): void {
    this.entry = entry;
    this.listeners.forEach(listener => listener());
  }
}
