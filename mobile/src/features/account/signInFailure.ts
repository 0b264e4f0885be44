import type { TFunction } from 'i18next';

import { isRefusal, NoAnswer } from '@/api/errors';
import { durationText } from '@/data/timeText';

const minuteMs = 60_000;

export function signInFailure(error: unknown, t: TFunction): string {
  if (isRefusal(error, 'invalid_credentials')) return t('account.signIn.wrong');
  if (isRefusal(error, 'account_inactive')) return t('account.inactive');
  if (error instanceof NoAnswer && error.silence === 'unreachable')
    return t('account.signIn.offline');
  if (error instanceof NoAnswer && error.silence === 'busy') {
    const minutes = Math.ceil((error.retryAfterMs ?? minuteMs) / minuteMs);
    return t('account.signIn.throttled', {
      wait: durationText(minutes * minuteMs, t),
    });
  }
  return (error as Error).message;
}
