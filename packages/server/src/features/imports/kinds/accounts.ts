import { newPassword, type Role, roles } from '@outlet-link/domain';

import { columnsOf } from '../../../db/database';
import { accountRows } from '../../exports/masterData';
import {
  generatePassword,
  hashPassword,
  isCommonPassword,
  matchesPassword,
} from '../../sign-in/passwords';
import { endSignIns } from '../../sign-in/tokens';
import {
  andThen,
  type CellReader,
  Fault,
  faultIn,
  keyword,
  label,
  yesOrNo,
} from '../cells';
import type { Planner } from '../job';
import { type Entry, mergeRows } from '../merge';
import {
  locationCodeCell,
  type Place,
  placeFinder,
  storedPlaces,
} from '../references';
import type { Layout } from '../rows';
import { inBatches, upserts } from '../writes';

interface Row {
  email: string;
  name: string;
  role: Role | null;
  location: string | null;
  active: boolean;
  password: string | null;
}

/** Hashing shares its threads with sign-ins, which must not queue behind an import. */
const hashesAtOnce = 2;

const emailCell = andThen(label(254), text =>
  /^[^@\s,;<>]+@[^@\s,;<>]*[^@\s,;<>.]$/.test(text)
    ? text.normalize('NFKC').toLowerCase()
    : faultIn(text, 'is not an email address'),
);

/** Its messages never repeat the password. */
const passwordCell: CellReader<string> = text => {
  const { error } = newPassword.safeParse(text);
  return error ? new Fault(error.issues[0]?.message ?? '') : text;
};

const roleCell = keyword(roles, {
  outlet: ['customer'],
  dc_manager: ['manager', 'warehouse manager'],
});

const layout: Layout<Row> = {
  keys: ['email'],
  columns: {
    email: { read: emailCell, otherNames: ['email address'] },
    name: { read: label(200) },
    role: { read: roleCell, initial: null, clearable: true },
    location: { read: locationCodeCell, initial: null, clearable: true },
    active: { read: yesOrNo, initial: true },
    password: { read: passwordCell, initial: null },
  },
};

export const planAccounts: Planner = async job => {
  const findPlace = placeFinder(await storedPlaces(job.db));
  const storedHashes = new Map<string, string | null>();
  const merge = await mergeRows(job, layout, async rows => {
    const stored = await job.db.query<Row & { passwordHash: string | null }>(
      `select *, null as password from (${accountRows}) account
       join (select email, password_hash from profiles) secret using (email)
       where email = any($1)`,
      [rows.map(row => row.email)],
    );
    stored.forEach(row => storedHashes.set(row.email, row.passwordHash));
    return stored;
  });
  const workplaces = new Map<string | null, Place>();
  const hashes: { email: string; hash: string }[] = [];

  function checkWorkplace(entry: Entry<Row>) {
    const { role, location } = entry.row;
    const want = role === 'outlet' ? role : role ? 'dc' : undefined;
    if (!location) {
      if (role)
        merge.refuse(entry, 'location', `is needed for the role ${role}`);
      return;
    }
    const place = findPlace(location, want);
    if (place instanceof Fault) merge.refuse(entry, 'location', place.message);
    else workplaces.set((entry.row.location = place.code), place);
  }

  /** Leaves in the row only whether the password changes, since the report shows the row. */
  async function takePassword(entry: Entry<Row>) {
    const { email, password: given } = entry.row;
    entry.row.password = null;
    if (entry.stored) {
      if (!given) return;
      if (await matchesPassword(storedHashes.get(email), given)) return;
    }
    if (given && (await isCommonPassword(given))) {
      return merge.refuse(entry, 'password', 'is too easy to guess');
    }
    entry.row.password = '(new)';
    if (job.dryRun || job.findings.hasErrors) return;
    const password = given ?? generatePassword();
    if (!given) job.findings.report.passwords.push({ email, password });
    hashes.push({ email, hash: await hashPassword(password) });
  }

  const moves =
    merge.fields.includes('role') || merge.fields.includes('location');
  const writes = upserts(job, 'profiles', ['email'], column =>
    column.endsWith('_id') ? moves : merge.fields.includes(column as keyof Row),
  );
  for await (const entries of merge.batches) {
    entries.forEach(checkWorkplace);
    for (const few of inBatches(entries, hashesAtOnce)) {
      await Promise.all(few.map(takePassword));
      job.progress({ step: 'checking', rows: few[0]?.number ?? 0 });
    }
    writes.add(
      merge.changed(entries).map(({ row }) => {
        const place = workplaces.get(row.location);
        return {
          email: row.email,
          name: row.name,
          role: row.role,
          location_id: place?.type === 'dc' ? null : (place?.id ?? null),
          dc_id: place?.type === 'dc' ? place.id : null,
          active: row.active,
        };
      }),
    );
  }

  return async tx => {
    await writes.save(tx);
    const rekeyed = await tx.query<{ id: string }>(
      `update profiles p set password_hash = hash
       from unnest($1::text[], $2::text[]) new (email, hash)
       where p.email = new.email returning id`,
      columnsOf(hashes, 'email', 'hash'),
    );
    await endSignIns(
      tx,
      rekeyed.map(({ id }) => id),
    );
  };
};
