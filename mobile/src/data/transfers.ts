import {
  api,
  type Transfer,
  type TransfersQuery,
  type TransferSummary,
  transferSummary,
} from '@outlet-link/domain';

import { detailSource, type DocumentKind } from './core/documents';
import { isRecent, listSource } from './core/lists';
import type { Source } from './core/source';

export const transfers: DocumentKind<TransferSummary, Transfer> = {
  name: 'transfer',
  summary: transferSummary,
  detail: api.transfer,
};

export const isUnderWay = ({ status }: TransferSummary): boolean =>
  status === 'open' || status === 'in_transit';

function transferList(query: TransfersQuery): Source<TransferSummary[]> {
  return listSource(transfers, api.transfers, {
    query,
    holds: ({ status }) => status === (query.status ?? status),
    prefetch: isRecent,
  });
}

export const transferViews = {
  incoming: transferList({ direction: 'incoming' }),
  outgoing: transferList({ direction: 'outgoing' }),
  open: transferList({ status: 'open' }),
  all: transferList({}),
};

export const transferDetail = (id: string): Source<Transfer> =>
  detailSource(transfers, id);
