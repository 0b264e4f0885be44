/** `minQty` is the column `min_qty`. */
export const headingOf = (field: string): string =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** A value as exports write it and imports read it. */
export function cellText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return Array.isArray(value) ? value.join('|') : String(value ?? '');
}
