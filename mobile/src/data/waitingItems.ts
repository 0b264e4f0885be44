import { outboxTopic } from '@/outbox/store';

import { localSource } from './core/source';

export const outboxCounts = localSource(
  'outbox counts',
  [outboxTopic],
  (sql, { outbox }) => outbox.store.counts(sql),
);
