import {
  api,
  barcodeKey,
  type Product,
  type ReplyOf,
} from '@outlet-link/domain';

import type { Transaction } from '@/db/database';
import { setting } from '@/db/setting';

import type { Account } from './account';
import { distrustStoredVersions } from './documents';

export const productsTopic = 'products';
export const catalogueProgressTopic = 'catalogue progress';

const pageSize = 2_000;
const pagePatience = 4;

export interface CatalogueProgress {
  /** The version that the last finished sync reached. */
  version?: string;
  /** Set while a sync is unfinished, so that it resumes after a restart. */
  cursor?: string;
  /** Counts the loads from nothing. Rows of an earlier one go when the present one ends. */
  load: number;
  loadedWhole: boolean;
  done: number;
  total: number;
}

export const catalogueProgress = setting<CatalogueProgress>('catalogue');

/** Case and accents removed, as both stored text and searches are. */
export function folded(text: string): string {
  if (!/[^\0-\x7f]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\0-\x7f]/g, letter => plainLetters[letter] ?? letter);
}

/** What Unicode does not decompose, and the quotes that phone keyboards curl. */
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

function keepProducts(
  tx: Transaction,
  products: Product[],
  load: number,
): Promise<void> {
  const rows = products.map(product => [
    product.id,
    product.dcLine,
    product.categoryId,
    Number(product.active),
    folded(product.sku),
    product.barcode && barcodeKey(product.barcode),
    folded(`${product.name} ${product.sku} ${product.barcode ?? ''}`),
    product,
  ]);
  return tx.run(
    `REPLACE INTO products (id, line, category_id, active, sku_key, barcode_key, words, body, load)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
            value ->> 5, value ->> 6, value -> 7, ?
     FROM json_each(?)`,
    load,
    JSON.stringify(rows),
  );
}

async function keepPage(
  tx: Transaction,
  before: CatalogueProgress,
  page: ReplyOf<typeof api.products>,
): Promise<CatalogueProgress> {
  const starts = page.reset || !before.cursor;
  const load = before.load + Number(page.reset);
  const wasWhole = before.loadedWhole && !page.reset;
  const after: CatalogueProgress = {
    version: page.next ? before.version : page.version,
    cursor: page.next ?? undefined,
    load,
    loadedWhole: wasWhole || !page.next,
    done: (starts ? 0 : before.done) + page.items.length,
    total: page.total ?? before.total,
  };
  if (page.reset && before.version) await distrustStoredVersions(tx);
  await keepProducts(tx, page.items, load);
  if (after.loadedWhole && !wasWhole) {
    await tx.run('DELETE FROM products WHERE load < ?', load);
  }
  await catalogueProgress.write(tx, after);
  tx.changed(productsTopic);
  tx.changed(catalogueProgressTopic);
  return after;
}

/** Fetches what changed. The catalogue is shared by the phone's accounts, and usable while it loads. */
export function syncCatalogue({ client, db, inTurn }: Account): Promise<void> {
  const fetchPage = (since?: string, cursor?: string) =>
    client.call(
      api.products,
      { query: { since, cursor, limit: pageSize } },
      { patience: pagePatience },
    );

  return inTurn(productsTopic, async () => {
    let progress = (await db.read(catalogueProgress.read)) ?? {
      load: 0,
      loadedWhole: false,
      done: 0,
      total: 0,
    };
    let page = await fetchPage(progress.version, progress.cursor);
    const unchanged =
      !page.reset && !progress.cursor && page.items.length === 0;
    if (unchanged) return;
    for (;;) {
      const stored = db.write(tx => keepPage(tx, progress, page));
      if (!page.next) return void (await stored);
      // The next page downloads while this one is written.
      [progress, page] = await Promise.all([
        stored,
        fetchPage(undefined, page.next),
      ]);
    }
  });
}
