import {
  formatCount,
  limits,
  type PackSizes,
  type TransferStatus,
  transferStatuses,
  type Unit,
} from '@outlet-link/domain';

import { andThen, code, Fault, keyword, quoted, wholeNumber } from '../cells';
import type { Job } from '../job';
import {
  locationCodeCell,
  type Place,
  placeFinder,
  productFinder,
  skuCell,
  storedPlaces,
  unitCell,
} from '../references';
import { type Layout, readRows } from '../rows';

interface Heading {
  from: Place | null;
  to: Place | null;
  status: TransferStatus | null;
}

interface Row extends Heading {
  number: string;
  sku: string | null;
  unit: Unit | null;
  qty: number | null;
}

type Product = PackSizes & { id: string; sku: string };

export interface ListedLine {
  row: number;
  product: Product;
  unit?: Unit | null;
  qty?: number | null;
}

/** What the rows with one number say. */
export interface ListedTransfer extends Partial<Heading> {
  number: string;
  /** The first of them. */
  row: number;
  lines: Map<string, ListedLine>;
  hasFaults: boolean;
}

async function layoutFor(job: Job): Promise<Layout<Row>> {
  const findPlace = placeFinder(await storedPlaces(job.db));
  const place = { read: andThen(locationCodeCell, findPlace), initial: null };
  return {
    keys: ['number'],
    columns: {
      number: { read: code(40) },
      from: place,
      to: place,
      sku: { read: skuCell, initial: null },
      unit: { read: unitCell, initial: null },
      qty: {
        read: wholeNumber(1, limits.quantity),
        initial: null,
        otherNames: ['quantity'],
      },
      status: {
        read: keyword(transferStatuses, { cancelled: ['canceled', 'cancel'] }),
        initial: null,
      },
    },
  };
}

/** A transfer has a row for each line, and its rows need not stand together. */
export async function listedTransfers(job: Job): Promise<ListedTransfer[]> {
  const { batches } = await readRows(job, await layoutFor(job));
  const lookUp = await productFinder<Product>(
    job.db,
    'id, sku, pieces_per_pack, packs_per_carton',
  );
  const transfers = new Map<string, ListedTransfer>();
  const refuse = (row: number, column: string, message: string) =>
    job.findings.refuse({ row, column, message });

  function addHeading(
    transfer: ListedTransfer,
    row: number,
    values: Partial<Row>,
  ) {
    for (const field of ['from', 'to', 'status'] as const) {
      const value = values[field];
      if (!value) continue;
      if ((transfer[field] ?? value) === value) {
        Object.assign(transfer, { [field]: value });
      } else {
        refuse(row, field, `differs from an earlier row of ${transfer.number}`);
      }
    }
  }

  function addLine({ lines, number }: ListedTransfer, line: ListedLine) {
    const { row, product } = line;
    const earlier = lines.get(product.id);
    if (earlier) {
      const message = `${quoted(product.sku)} is also in row ${earlier.row} of ${number}`;
      return refuse(row, 'sku', message);
    }
    if (lines.set(product.id, line).size === limits.linesPerDocument + 1) {
      const limit = formatCount(limits.linesPerDocument);
      refuse(row, 'number', `At most ${limit} lines a transfer`);
    }
  }

  for await (const batch of batches) {
    const find = await lookUp(batch.flatMap(({ values }) => values.sku ?? []));
    for (const { number: row, values } of batch) {
      const { number, sku, unit, qty } = values;
      if (!number) continue;
      const key = number.toUpperCase();
      const transfer = transfers.get(key) ?? {
        ...{ number, row, lines: new Map(), hasFaults: false },
      };
      transfers.set(key, transfer);
      addHeading(transfer, row, values);
      const product = sku ? find(sku) : undefined;
      if (product instanceof Fault) refuse(row, 'sku', product.message);
      else if (product) addLine(transfer, { row, product, unit, qty });
      else if ((unit || qty) && !job.findings.isRefused(row)) {
        refuse(row, 'sku', 'is missing');
      }
      transfer.hasFaults ||= job.findings.isRefused(row);
    }
  }
  return [...transfers.values()];
}
