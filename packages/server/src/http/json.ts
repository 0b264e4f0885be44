const textOfLines = new WeakMap<object, string>();

/**
 * Marks a document's lines as never changing and likely to be sent again, as a
 * draft's are by its submit. Writing them is most of the cost of such a reply.
 */
export function writeLinesOnce(lines: readonly object[]): void {
  textOfLines.set(lines, JSON.stringify(lines));
}

export function toJson(reply: unknown): string {
  const { lines } = (reply ?? {}) as { lines?: object };
  const text = lines && textOfLines.get(lines);
  if (!text) return JSON.stringify(reply);
  const rest = JSON.stringify({ ...(reply as object), lines: undefined });
  return `${rest.slice(0, -1)},"lines":${text}}`;
}
