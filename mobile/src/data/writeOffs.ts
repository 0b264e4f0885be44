import { fromByteArray, toByteArray } from 'base64-js';

import {
  api,
  type Line,
  totalPieces,
  type WriteOff,
  type WriteOffReason,
  type WriteOffSummary,
  writeOffSummary,
} from '@outlet-link/domain';

import type { Transaction } from '@/db/database';
import { saveTimeOf, step, type WriteKind } from '@/outbox/writeKind';

import { type Account, scopeOf } from './core/account';
import { detailSource, type DocumentKind, keepWritten } from './core/documents';
import { isRecent, listSource } from './core/lists';
import { localSource, type Source } from './core/source';
import {
  detailWithUnsent,
  listWithUnsent,
  type Making,
  type Unsent,
} from './core/unsent';
import { unsentForm } from './core/unsentForms';

const writeOffs: DocumentKind<WriteOffSummary, WriteOff> = {
  name: 'write-off',
  summary: writeOffSummary,
  detail: api.writeOff,
};

export interface NewWriteOff {
  id: string;
  reason: WriteOffReason;
  note: string;
  /** With the pack sizes that the author saw, which the server keeps. */
  lines: Line[];
}

const writeOffKey = ({ id }: { id: string }): string => `write-off/${id}`;

export const newWriteOffs: WriteKind<NewWriteOff & { photoPath?: string }> = {
  name: 'write-off',
  documentKey: writeOffKey,
  once: true,
  steps: [
    step(api.uploadPhoto, {
      sendsPhoto: true,
      request: ({ authorId, locationId }) => ({
        query: { authorId, locationId },
      }),
      record: async (_, { path }, { payload }) => ({
        ...payload,
        photoPath: path,
      }),
    }),
    step(api.createWriteOff, {
      request: ({ authorId, locationId, payload, hasPhoto, savedAt }) => ({
        body: {
          ...payload,
          authorId,
          locationId,
          at: saveTimeOf(savedAt),
          // The author may have dropped a photo after it was uploaded.
          photoPath: hasPhoto ? payload.photoPath : null,
          lines: payload.lines.map(({ sku, name, pieces, ...line }) => line),
        },
      }),
      record: (tx, made, item) =>
        keepWritten(
          tx,
          scopeOf(item),
          writeOffs,
          made,
          Date.parse(made.createdAt),
        ),
    }),
  ],
  describe: ({ payload: { reason, note, lines }, hasPhoto }, t) => ({
    emblem: 'writeOff',
    title: t(hasPhoto ? 'writeOffs.waitingWithPhoto' : 'writeOffs.waiting', {
      lines: t('common.lines', { count: lines.length }),
    }),
    contents: [
      { label: t('common.reason'), value: t(`common.reasons.${reason}`) },
      ...(note ? [{ label: t('common.note'), value: note }] : []),
      ...lines.map(({ name, unit, qty }) => ({
        label: name,
        value: t(`common.quantity.${unit}`, { count: qty }),
      })),
    ],
  }),
};

/** One that is only on this phone has no number yet, and its photo is still in the outbox. */
export type ShownWriteOff = Omit<WriteOffSummary, 'number' | 'version'> &
  Unsent & { number?: string; outboxSeq?: number };

const making: Making<NewWriteOff, ShownWriteOff & Pick<WriteOff, 'lines'>> = {
  kind: newWriteOffs,
  show: ({ payload, seq, authorId, locationId, savedAt }, { profile }) => ({
    ...payload,
    outboxSeq: seq,
    locationId,
    location: profile.location,
    photoPath: null,
    createdBy: authorId,
    createdByName: profile.name,
    createdAt: new Date(savedAt).toISOString(),
    lineCount: payload.lines.length,
    totalPieces: totalPieces(payload.lines),
  }),
};

/** An outlet's own, or for a manager those of the DC's outlets. */
export const writeOffList: Source<ShownWriteOff[]> = listWithUnsent(
  listSource(writeOffs, api.writeOffs, { prefetch: isRecent }),
  making,
);

export function writeOffDetail(
  id: string,
): Source<ShownWriteOff & Pick<WriteOff, 'lines'>> {
  return detailWithUnsent(detailSource(writeOffs, id), id, making);
}

export type WriteOffFields = Omit<NewWriteOff, 'reason'> & {
  reason?: WriteOffReason;
};

export const keptFields = unsentForm<WriteOffFields>('write-off');
/** In base64, and apart from the fields, so that a key press does not write the photo again. */
const keptPhoto = unsentForm<string>('write-off photo');

export interface WriteOffForm {
  fields: WriteOffFields | null;
  photo: Uint8Array | null;
}

/** As it was left. It is read once: from then on the screen holds the newer copy. */
export const halfFilledWriteOff = localSource<WriteOffForm>(
  'half-filled write-off',
  [],
  async (sql, { scope }) => {
    const photo = await keptPhoto.get(sql, scope);
    return {
      fields: await keptFields.get(sql, scope),
      photo: photo ? toByteArray(photo) : null,
    };
  },
);

/** A `photo` left out stays as it is; null removes it. */
export function keepHalfFilled(
  { outbox, scope }: Account,
  fields: WriteOffFields,
  photo?: Uint8Array | null,
): Promise<void> {
  return outbox.unlessSaved(writeOffKey(fields), async tx => {
    await keptFields.keep(tx, scope, fields);
    if (photo) await keptPhoto.keep(tx, scope, fromByteArray(photo));
    if (photo === null) await keptPhoto.clear(tx, scope);
  });
}

async function clearForm(tx: Transaction, scope: string): Promise<void> {
  await keptFields.clear(tx, scope);
  await keptPhoto.clear(tx, scope);
}

export function discardHalfFilled({ db, scope }: Account): Promise<void> {
  return db.write(tx => clearForm(tx, scope));
}

export function saveWriteOff(
  { outbox, scope }: Account,
  made: NewWriteOff,
  photo: Uint8Array | null,
): Promise<void> {
  return outbox.save(async (enqueue, tx) => {
    await enqueue(newWriteOffs, made, photo);
    await clearForm(tx, scope);
  });
}
