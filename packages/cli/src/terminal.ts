import { formatCount } from '@outlet-link/domain';

/** On one line, and with nothing that a terminal would obey. */
export const printable = (text: string): string =>
  text.replace(/\p{Cc}+/gu, ' ');

export const counted = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Rows of cells, padded into columns. */
export function aligned(rows: string[][]): string[] {
  const widths: number[] = [];
  for (const cells of rows) {
    cells.forEach(
      (cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)),
    );
  }
  return rows.map(cells =>
    cells
      .map((cell, at) => cell.padEnd(widths[at] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export interface ProgressLine {
  show(text: string): void;
  clear(): void;
}

/** One line that rewrites itself on a terminal; in a log, a line every few seconds. */
export function progressLine(): ProgressLine {
  const { stderr } = process;
  const everyMs = stderr.isTTY ? 100 : 2_000;
  const wipe = '\r\x1b[K';
  let shownAt = Date.now();
  return {
    show(text) {
      if (Date.now() - shownAt < everyMs) return;
      shownAt = Date.now();
      stderr.write(stderr.isTTY ? wipe + text : `${text}\n`);
    },
    clear() {
      if (stderr.isTTY) stderr.write(wipe);
    },
  };
}
