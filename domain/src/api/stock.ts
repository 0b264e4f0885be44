import { z } from 'zod';

import { dashboard } from '../dashboard';
import { authored, pageOf, pageQuery, text } from '../fields';
import {
  returnDetail,
  returnInput,
  returnMove,
  returnsQuery,
  returnSummary,
} from '../returns';
import { transfer, transfersQuery, transferSummary } from '../transfers';
import { writeOff, writeOffInput, writeOffSummary } from '../writeOffs';
import { byId, type Endpoint } from './endpoint';

export const stockEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: "Upload a write-off's photo",
    query: authored,
    consumes: 'multipart/form-data',
    reply: z.object({ path: z.string() }),
  },
  photo: {
    method: 'GET',
    path: '/media/:name',
    summary: "A product's or write-off's photo",
    params: z.object({ name: text(200) }),
    query: z.object({ size: z.enum(['thumb', 'full']).default('full') }),
    produces: 'image/*',
  },
  createWriteOff: {
    method: 'POST',
    path: '/write-offs',
    summary: 'Record a write-off',
    body: writeOffInput,
    reply: writeOff,
  },
  writeOffs: {
    method: 'GET',
    path: '/write-offs',
    summary: 'Write-offs, newest first',
    query: pageQuery,
    reply: pageOf(writeOffSummary),
  },
  writeOff: {
    method: 'GET',
    path: '/write-offs/:id',
    summary: 'A write-off with its lines',
    params: byId,
    reply: writeOff,
  },
  createReturn: {
    method: 'POST',
    path: '/returns',
    summary: 'Request a return: one for each DC that supplies its lines',
    body: returnInput,
    reply: pageOf(returnDetail),
  },
  moveReturn: {
    method: 'POST',
    path: '/returns/:id/status',
    summary: 'Approve, reject, collect or complete a return',
    params: byId,
    body: returnMove,
    reply: returnDetail,
  },
  returns: {
    method: 'GET',
    path: '/returns',
    summary: 'Returns, newest first',
    query: returnsQuery,
    reply: pageOf(returnSummary),
  },
  return: {
    method: 'GET',
    path: '/returns/:id',
    summary: 'A return with its lines and events',
    params: byId,
    reply: returnDetail,
  },
  transfers: {
    method: 'GET',
    path: '/transfers',
    summary: 'Transfer orders, newest first',
    query: transfersQuery,
    reply: pageOf(transferSummary),
  },
  transfer: {
    method: 'GET',
    path: '/transfers/:id',
    summary: 'A transfer order with its lines and deliveries',
    params: byId,
    reply: transfer,
  },
  dashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Today's figures for the manager's DC",
    reply: dashboard,
  },
} as const satisfies Record<string, Endpoint>;
