/** How far down the header may be, below a title or an export's details. */
export const headerSearchRows = 50;

/** What is left of a name once case, spaces and punctuation are set aside. */
export const looseName = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\band\b|[^\p{L}\p{N}]/gu, '');

/** The column that a heading names, if it names one. */
export type ColumnFinder = (heading: string) => string | undefined;

/** The first of the rows that name the most columns. */
export function likeliestHeader(
  rows: readonly string[][],
  columnOf: ColumnFinder,
): { index: number; known: number } {
  const counts = rows
    .slice(0, headerSearchRows)
    .map(cells => new Set(cells.flatMap(cell => columnOf(cell) ?? [])).size);
  const known = Math.max(0, ...counts);
  return { index: counts.indexOf(known), known };
}
