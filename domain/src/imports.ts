import { z } from 'zod';

import { text } from './fields';
import { limits } from './limits';

/** In the order in which a new chain imports them. */
export const tableKinds = [
  'locations',
  'schedules',
  'products',
  'accounts',
  'transfers',
] as const;
export type TableKind = (typeof tableKinds)[number];

export const exportKinds = [
  ...tableKinds,
  'orders',
  'receipts',
  'returns',
  'write-offs',
] as const;
export type ExportKind = (typeof exportKinds)[number];

export const importSizeRefusal = `At most ${limits.importBytes / 1024 / 1024} MB an import`;

export const importNote = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int().optional(),
  column: z.string().optional(),
  /** In an import of photos. */
  file: z.string().optional(),
  message: z.string(),
});
export type ImportNote = z.infer<typeof importNote>;

export const importChange = z.object({
  action: z.enum(['create', 'update']),
  row: z.int().optional(),
  key: z.string(),
  /** What an update changes. */
  columns: z.array(
    z.object({ column: z.string(), from: z.string(), to: z.string() }),
  ),
});
export type ImportChange = z.infer<typeof importChange>;

/** The counts are complete; of a long import, the lists hold the first entries. */
export const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  changes: z.array(importChange),
  errors: z.array(importNote),
  errorCount: z.int(),
  warnings: z.array(importNote),
  warningCount: z.int(),
  /** All that were generated for new accounts. They are not shown again. */
  passwords: z.array(z.object({ email: z.string(), password: z.string() })),
});
export type ImportReport = z.infer<typeof importReport>;

export interface ImportProgress {
  step: 'checking' | 'saving';
  rows: number;
}

export const photoFile = z.object({
  /** `SKU.jpg`, or `SKU_2.jpg` for a second photo. */
  name: text(300),
  /** What its upload answered. A dry run may leave it out, to check the names alone. */
  path: text(200).optional(),
  /** Why its upload was refused, to be reported with the other errors. */
  fault: text(500).optional(),
});
export type PhotoFile = z.infer<typeof photoFile>;

/** "Row 7, column min_qty: …" */
export function describeNote(note: ImportNote): string {
  const place = [
    note.file,
    note.row && `Row ${note.row}`,
    note.column && `${note.row ? 'column' : 'Column'} ${note.column}`,
  ].filter(Boolean);
  return [place.join(', '), note.message].filter(Boolean).join(': ');
}
