import type { Page } from '@playwright/test';

import type { TestServer } from '@outlet-link/server/testing';

/** Adds frozen products P-1, P-2 and so on, in 100 sub-categories, and gives their ids in that order. */
export async function addProducts({ sql }: TestServer, count: number) {
  const rows = await sql<{ id: string; sku: string }>(
    `with aisles as (
       insert into categories (dc_line, name, sort)
       select 'frozen', 'Aisle ' || n, 100 + n from generate_series(1, 10) n returning id, sort
     ), shelves as (
       insert into categories (dc_line, parent_id, name, sort)
       select 'frozen', id, 'Shelf ' || n, n from aisles, generate_series(1, 10) n returning id
     )
     insert into products (sku, name, description, shelf_life, barcode, dc_line, category_id,
                           pieces_per_pack, packs_per_carton, allowed_units, min_qty, max_qty)
     select 'P-' || n,
            concat_ws(' ', ($2::text[])[n % 7 + 1], ($3::text[])[n % 11 + 1], ($4::text[])[n % 13 + 1], n % 947 + 50, 'g'),
            'Frozen on the day of making. Cook from frozen, and do not freeze again once thawed.',
            '12 months at -18 °C', (4000000000000 + n)::text, 'frozen', (array(select id from shelves))[n % 100 + 1],
            6, 4, '{carton,pack}', 1, 50
     from generate_series(1, $1::int) n returning id, sku`,
    [
      count,
      'Alpine Bistro Coastal Farmhouse Nordic Océane Valley'.split(' '),
      'baked breaded creamy crispy garlic glazed organic roasted smoked spicy sweet'.split(
        ' ',
      ),
      'beans broccoli chicken cod dumplings gnocchi haddock lasagne peas prawns salmon spinach waffles'.split(
        ' ',
      ),
    ],
  );
  const number = ({ sku }) => Number(sku.slice(2));
  return rows.sort((a, b) => number(a) - number(b)).map(row => row.id);
}

/** A text matches a whole name; a pattern, any part. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const lineRow = (page: Page, sku: string) =>
  page.getByTestId(`line-${sku}`).filter({ visible: true });
