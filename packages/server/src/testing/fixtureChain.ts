import { hashPassword } from '../features/sign-in/passwords';
import type { Services } from '../services';

export const testPassword = 'shelves-before-seven';

const statements = [
  `insert into locations (code, name, type, time_zone) values
     ('DC-N', 'North DC', 'dc', 'Europe/Berlin'), ('DC-C', 'Cold Store DC', 'dc', 'Europe/Lisbon')`,
  `insert into locations (code, name, type, time_zone, dc_id)
   select v.*, 'Europe/Berlin', dc.id from (values
     ('001', 'Riverside Market', 'outlet'), ('002', 'Hill Street', 'outlet'), ('V-01', 'Van 1', 'van')
   ) v, locations dc where dc.code = 'DC-N'`,
  `insert into line_suppliers select o.id, 'frozen', dc.id
   from locations o, locations dc where o.code = '002' and dc.code = 'DC-C'`,
  `insert into dc_lines select dc.id, line, cutoff::time, lead, slot, days::text[], closed::date[] from (values
     ('DC-N', 'grocery', '18:00', 2, 'PM', '{mon,tue,wed,thu,fri}', '{2027-12-24,2027-12-27}'),
     ('DC-N', 'non_food', '12:00', 3, 'PM', '{mon,thu}', '{}'),
     ('DC-N', 'eggs', '10:00', 1, 'AM', '{}', '{}'),
     ('DC-N', 'frozen', '14:00', 1, 'AM', '{}', '{}'),
     ('DC-N', 'fruit_veg', '16:00', 1, 'AM', '{}', '{}'),
     ('DC-N', 'van_sales', '17:00', 1, 'AM', '{}', '{}'),
     ('DC-C', 'frozen', '11:30', 2, 'AM', '{}', '{}')
   ) v (code, line, cutoff, lead, slot, days, closed) join locations dc using (code)`,
  `with listed (sort, sku, name, line, category, sub, description, shelf_life, per_pack, per_carton, units, min_qty, max_qty, barcode, active) as (values
     (1, '000417', 'Margherita pizza 350 g', 'frozen', 'Meals', 'Pizza', 'Stone baked, thin crust', '9 months at -18 °C', 6, 2, '{carton}', 1, 50, '9521234000013', true),
     (2, '000418', 'Crème brûlée 2 × 100 g', 'frozen', 'Desserts', 'Puddings', '', '12 months', 8, 3, '{carton,pack}', 1, 40, null, true),
     (3, 'GR-2001', 'Spaghetti "No. 5" 500 g', 'grocery', 'Pasta & rice', 'Pasta', '', '24 months', 5, 4, '{carton,pack}', 2, 100, '095212345674', true),
     (4, 'GR-2002', 'Jalapeño slices 200 g', 'grocery', 'Jars & tins', 'Pickles', '', '18 months', 6, 2, '{carton}', 1, 30, null, false),
     (5, 'EG-3001', 'Free-range eggs 12s', 'eggs', 'Eggs', 'Free range', '', '21 days', 1, 15, '{carton,piece}', 1, 60, null, true),
     (6, 'FV-1030', 'Watermelon', 'fruit_veg', 'Fruit', 'Melons', '', '7 days', 1, 4, '{carton,piece}', 1, 80, null, true),
     (7, 'NF-5001', 'Washing-up liquid 1 L', 'non_food', 'Cleaning', 'Kitchen', '', '', 6, 2, '{carton,pack,piece}', 1, 48, null, true)
   ), top as (
     insert into categories (dc_line, name, sort) select line, category, sort from listed returning id, sort
   ), sub as (
     insert into categories (parent_id, dc_line, name, sort)
     select id, line, sub, sort from listed join top using (sort) returning id, sort
   )
   insert into products (sku, name, dc_line, category_id, description, shelf_life, pieces_per_pack,
                         packs_per_carton, allowed_units, min_qty, max_qty, barcode, active)
   select sku, name, line, id, description, shelf_life, per_pack, per_carton, units::text[], min_qty, max_qty, barcode, active
   from listed join sub using (sort)`,
  `insert into profiles (email, name, role, active, location_id, dc_id)
   select email, v.name, role, active, case when type <> 'dc' then id end, case when type = 'dc' then id end from (values
     ('riverside@example.com', 'Riverside Buyer', 'outlet', '001', true),
     ('hill@example.com', 'Hill Street Buyer', 'outlet', '002', true),
     ('driver@example.com', 'North Driver', 'driver', 'DC-N', true),
     ('manager@example.com', 'North Manager', 'dc_manager', 'DC-N', true),
     ('left@example.com', 'Former Buyer', 'outlet', '001', false),
     ('norole@example.com', 'New Starter', null, null, true)
   ) v (email, name, role, code, active) left join locations using (code)`,
];

/** The chain of fixtures/chain. */
export async function seedFixtureChain({ db }: Services): Promise<void> {
  for (const statement of statements) await db.query(statement);
  await db.query('update profiles set password_hash = $1', [
    await hashPassword(testPassword),
  ]);
}
