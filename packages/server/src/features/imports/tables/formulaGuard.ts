// A spreadsheet runs a cell that starts with one of these signs, so exports put
// an apostrophe before it. Text that already looks guarded gets one more, and
// taking one off at import then always gives the original back.
export const needsGuard = /^'*[=+\-@\t\r＝＋－＠]/;

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && needsGuard.test(cell) ? cell.slice(1) : cell;
