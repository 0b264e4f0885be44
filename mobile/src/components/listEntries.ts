export interface ListSection<Item> {
  title?: string;
  footer?: string;
  items: readonly Item[];
}

/** One section for each title, in the order in which the titles first appear. */
export function sectionsBy<Item>(
  items: readonly Item[],
  titleOf: (item: Item) => string,
): ListSection<Item>[] {
  const byTitle = new Map<string, Item[]>();
  for (const item of items) {
    const title = titleOf(item);
    const group = byTitle.get(title);
    if (group) group.push(item);
    else byTitle.set(title, [item]);
  }
  return [...byTitle].map(([title, group]) => ({ title, items: group }));
}

/** One slice of a grouped list: a heading, a line of items or a footnote. */
export type ListEntry<Item> =
  | { kind: 'title' | 'footer'; key: string; text: string }
  | {
      kind: 'items';
      key: string;
      items: readonly Item[];
      /** The first item's place among the items of all sections. */
      index: number;
      first: boolean;
      last: boolean;
      /** No title stands above it to keep it from the section before. */
      spaced: boolean;
    };

/** Flattens sections for a virtual list. A section with no items is left out. */
export function listEntries<Item>(
  sections: readonly ListSection<Item>[],
  keyOf: (item: Item) => string,
  columns: number,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let itemsBefore = 0;
  sections.forEach(({ title, footer, items }, section) => {
    if (items.length === 0) return;
    if (title)
      entries.push({ kind: 'title', key: `title:${section}`, text: title });
    for (let start = 0; start < items.length; start += columns) {
      const line = items.slice(start, start + columns);
      entries.push({
        kind: 'items',
        key: line.map(keyOf).join(),
        items: line,
        index: itemsBefore + start,
        first: start === 0,
        last: start + columns >= items.length,
        spaced: start === 0 && !title,
      });
    }
    if (footer)
      entries.push({ kind: 'footer', key: `footer:${section}`, text: footer });
    itemsBefore += items.length;
  });
  return entries;
}
