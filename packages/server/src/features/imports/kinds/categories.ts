import { randomUUID } from 'node:crypto';

import type { Category, DcLine } from '@outlet-link/domain';

import type { Db } from '../../../db/database';
import type { Job } from '../job';
import { upserts } from '../writes';

export interface Placement {
  line: DcLine;
  category: string;
  subCategory: string;
}

/** The categories that share a parent, or a line's top ones. */
interface Siblings {
  /** By name in lower case. Stored ones come first, in their order. */
  all: Map<string, Category>;
  storedCount: number;
  /** In the order in which the file first names them. */
  named: Set<Category>;
}

export interface CategoryTree {
  /** The id of a product's category, made if need be. Gives the row the stored spelling. */
  place(row: Placement): string;
  /** Notes a category that a product leaves, which may then be empty. */
  leave(categoryId: string): void;
  /** Once the file is read: the step that saves new and moved categories. */
  finish(): (tx: Db) => Promise<void>;
  removeEmptied(tx: Db): Promise<void>;
}

export async function categoryTree(
  job: Job,
  sortsAnew: boolean,
): Promise<CategoryTree> {
  const groups = new Map<string, Siblings>();
  const left = new Set<string>();
  /** By category, those of its sub-categories included. */
  const productCounts = new Map<string, number>();
  const parentIds = new Map<string, string | null>();

  function countProducts(id: string | null | undefined, change: number) {
    if (!id) return;
    productCounts.set(id, (productCounts.get(id) ?? 0) + change);
    countProducts(parentIds.get(id), change);
  }

  function siblingsUnder(parent: string) {
    const siblings = groups.get(parent) ?? {
      all: new Map(),
      storedCount: 0,
      named: new Set(),
    };
    groups.set(parent, siblings);
    return siblings;
  }

  const stored = await job.db.query<Category>(
    'select id, parent_id, dc_line, name, sort from categories order by sort, name',
  );
  for (const category of stored) {
    const siblings = siblingsUnder(category.parentId ?? category.dcLine);
    siblings.all.set(category.name.toLowerCase(), category);
    siblings.storedCount = siblings.all.size;
    parentIds.set(category.id, category.parentId);
  }
  const counts = await job.db.query<{ id: string; count: number }>(
    'select category_id as id, count(*) from products group by category_id',
  );
  for (const { id, count } of counts) countProducts(id, count);

  function find(dcLine: DcLine, parentId: string | null, name: string) {
    const { all, named } = siblingsUnder(parentId ?? dcLine);
    const key = name.toLowerCase();
    const category = all.get(key) ?? {
      ...{ id: randomUUID(), parentId, dcLine, name, sort: 0 },
    };
    all.set(key, category);
    named.add(category);
    return category;
  }

  /** A file that names only some of the siblings in use says nothing about where they stand among the rest. */
  function sorted({ all, named }: Siblings) {
    const others = [...all.values()].filter(category => !named.has(category));
    return others.some(({ id }) => productCounts.get(id))
      ? [...all.values()]
      : [...named, ...others];
  }

  function changesOf(siblings: Siblings) {
    const before = [...siblings.all.values()];
    const after = sortsAnew ? sorted(siblings) : before;
    const moved = after.some((category, at) => category !== before[at]);
    if (!moved && siblings.storedCount === before.length) return [];
    return after.map(({ id, parentId, dcLine, name }, at) => ({
      ...{ id, parent_id: parentId, dc_line: dcLine, name, sort: at + 1 },
    }));
  }

  return {
    place(row) {
      const top = find(row.line, null, row.category);
      row.category = top.name;
      if (!row.subCategory) return top.id;
      const sub = find(row.line, top.id, row.subCategory);
      row.subCategory = sub.name;
      return sub.id;
    },
    leave(categoryId) {
      left.add(categoryId);
      countProducts(categoryId, -1);
    },
    finish() {
      const quiet = { ...job, progress() {} };
      const writes = upserts(quiet, 'categories', ['id'], is => is === 'sort');
      const changes = [...groups.values()].flatMap(changesOf);
      const depth = (row: { parent_id: unknown }) => Number(!!row.parent_id);
      writes.add(changes.toSorted((a, b) => depth(a) - depth(b)));
      return writes.save;
    },
    async removeEmptied(tx) {
      for (let ids = [...left]; ids.length > 0;) {
        const removed = await tx.query<Pick<Category, 'parentId'>>(
          `delete from categories c where id = any($1)
             and not exists (select from products where category_id = c.id)
             and not exists (select from categories where parent_id = c.id)
           returning parent_id`,
          [ids],
        );
        ids = removed.flatMap(({ parentId }) => parentId ?? []);
      }
    },
  };
}
