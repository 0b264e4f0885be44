import {
  api,
  type Return,
  type ReturnMove,
  type ReturnsQuery,
  type ReturnSummary,
  returnSummary,
} from '@outlet-link/domain';

import type { Account } from './core/account';
import { command, type DocumentKind } from './core/documents';
import { isRecent, listSource } from './core/lists';
import type { Source } from './core/source';

export const returns: DocumentKind<ReturnSummary, Return> = {
  name: 'return',
  summary: returnSummary,
  detail: api.return,
};

export const isOpenReturn = ({ status }: Pick<Return, 'status'>): boolean =>
  status !== 'rejected' && status !== 'completed';

export function returnList(query: ReturnsQuery): Source<ReturnSummary[]> {
  return listSource(returns, api.returns, {
    query,
    holds: ({ status }) => status === (query.status ?? status),
    prefetch: isRecent,
  });
}

/** A manager's decisions need a connection. */
export function decideReturn(
  account: Account,
  id: string,
  body: ReturnMove,
): Promise<Return> {
  return command(account, returns, api.moveReturn, { params: { id }, body });
}
