import { z } from 'zod';

import { instant, text } from '@outlet-link/domain';

import { Refusal } from './refusal';

export const defaultPageSize = 50;

export const writeCursor = (position: unknown[]): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(
  cursor: string,
  schema: z.ZodType<Position>,
): Position {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new Refusal(
      'invalid_request',
      'cursor: Expected the "next" of an earlier page',
    );
  }
}

/** `rows` were read with one more than `size`, which tells whether a page follows. */
export function pageOfRows<Row>(
  rows: Row[],
  size: number,
  positionOf: (row: Row) => unknown[],
): { items: Row[]; next: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next: last ? writeCursor(positionOf(last)) : null,
  };
}

const listPosition = z.tuple([instant, text(100)]);

export interface NewestFirst {
  /** The values for `(at, number) < ($1, $2) order by at desc, number desc limit $3`. */
  values: [at: string, number: string, limit: number];
  pageOf<Row extends { number: string }>(
    rows: Row[],
    at: (row: Row) => string | null,
  ): { items: Row[]; next: string | null };
}

/** Pages a list of documents by an instant and their number. */
export function newestFirst({
  cursor,
  limit = defaultPageSize,
}: {
  cursor?: string;
  limit?: number;
}): NewestFirst {
  const [before, number] = cursor
    ? readCursor(cursor, listPosition)
    : ['9999-01-01T00:00:00Z', ''];
  return {
    values: [before, number, limit + 1],
    pageOf: (rows, at) => pageOfRows(rows, limit, row => [at(row), row.number]),
  };
}
