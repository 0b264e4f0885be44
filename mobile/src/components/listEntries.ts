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

/** One slice of a grouped list: a heading, an item or a footnote. */
export type ListEntry<Item> =
  | { kind: 'title' | 'footer'; key: string; text: string }
  | {
      kind: 'item';
      key: string;
      item: Item;
      /** Its place among the items of all sections. */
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
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let itemsBefore = 0;
  sections.forEach(({ title, footer, items }, section) => {
    if (items.length === 0) return;
    if (title)
      entries.push({ kind: 'title', key: `title:${section}`, text: title });
    items.forEach((item, at) =>
      entries.push({
        kind: 'item',
        key: keyOf(item),
        item,
        index: itemsBefore + at,
        first: at === 0,
        last: at === items.length - 1,
        spaced: at === 0 && !title,
      }),
    );
    if (footer)
      entries.push({ kind: 'footer', key: `footer:${section}`, text: footer });
    itemsBefore += items.length;
  });
  return entries;
}
