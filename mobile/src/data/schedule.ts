import { api } from '@outlet-link/domain';

import { replySource } from './core/replies';

export const schedule = replySource(api.schedule, {});
