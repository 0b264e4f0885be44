import { api, type Order } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { type Feature, route } from '../../http/route';
import { acceptDueOrders, changeStatus, discardDraft } from './decisions';
import { draftsOf, editDraft } from './drafts';
import { incomingOrders } from './incoming';
import { listOrders } from './lists';
import { readOrder, rereadOrder } from './read';
import { submitOrder } from './submit';
import { etagOf, recentOrdersOf, usualItemsIn } from './usualItems';

const outlet = ['outlet'] as const;
const supplySide = ['dc_manager', 'back_office', 'warehouse'] as const;
const bothSides = [...outlet, ...supplySide] as const;

/** Past its draft, an order's lines never change, so a replay need not have kept them. */
const withoutLines = {
  keep: ({ lines, ...rest }: Order) => rest,
  restore: async (kept: Omit<Order, 'lines'>, { db }: { db: Db }) => ({
    ...kept,
    lines: (await rereadOrder(db, kept.id)).lines,
  }),
};

export const orders: Feature = {
  routes: [
    route(api.drafts, {
      access: outlet,
      handle: async ({ db, caller }) => ({
        items: await draftsOf(db, caller.locationId),
        next: null,
      }),
    }),
    route(api.editDraft, {
      access: outlet,
      confinedTo: ({ caller }) => caller.locationId,
      handle: ({ db, caller, params, body, now }) =>
        editDraft(db, caller, params.channel, body, now),
      // Keeping the whole draft for each line keyed would grow with the square
      // of its length, so a replay gives the draft as it now stands.
      replay: {
        keep: ({ id, notices }) => ({ id, notices }),
        restore: async ({ id, notices }, { db }) => ({
          ...(await rereadOrder(db, id)),
          notices,
        }),
      },
    }),
    route(api.submitOrder, {
      access: outlet,
      confinedTo: ({ caller }) => caller.locationId,
      handle: ({ db, caller, params, body, now }) =>
        submitOrder(db, caller, params.id, body, now),
      replay: withoutLines,
    }),
    route(api.discardDraft, {
      access: outlet,
      async handle({ db, caller, params, body, now }) {
        await discardDraft(db, caller, { ...params, ...body }, now);
        return readOrder(db, caller, params.id);
      },
      replay: withoutLines,
    }),
    route(api.cancelOrder, {
      access: outlet,
      async handle({ db, caller, params, now }) {
        await changeStatus(db, caller, params.id, 'cancelled', now);
        return readOrder(db, caller, params.id);
      },
      replay: withoutLines,
    }),
    route(api.moveOrder, {
      access: supplySide,
      async handle({ db, caller, params, body, now }) {
        await changeStatus(db, caller, params.id, body.status, now);
        return readOrder(db, caller, params.id);
      },
      replay: withoutLines,
    }),
    route(api.acceptDueOrders, {
      access: supplySide,
      handle: async ({ db, caller, now }) => ({
        accepted: await acceptDueOrders(db, caller, now),
      }),
    }),
    route(api.orders, {
      access: bothSides,
      handle: ({ db, caller, query }) => listOrders(db, caller, query),
    }),
    route(api.incomingOrders, {
      access: ['dc_manager'],
      handle: ({ db, caller, query }) => incomingOrders(db, caller, query),
    }),
    route(api.order, {
      access: bothSides,
      handle: ({ db, caller, params }) => readOrder(db, caller, params.id),
    }),
    route(api.usualItems, {
      access: outlet,
      // Every phone polls this, and summing eight weeks of lines is the costliest read.
      async handle({ db, caller, now, request, reply }) {
        const recent = await recentOrdersOf(db, caller.locationId, now);
        const etag = etagOf(recent);
        reply.header('etag', etag);
        // The ETag plugin then answers 304, with no body.
        const isHeld = request.headers['if-none-match'] === etag;
        return {
          items: isHeld ? [] : await usualItemsIn(db, recent),
          next: null,
        };
      },
    }),
  ],
};
