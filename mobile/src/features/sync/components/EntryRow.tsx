import { useTranslation } from 'react-i18next';

import { Row } from '@/components';
import type { TimeText } from '@/data/timeText';
import type { WaitingEntry } from '@/data/waitingItems';
import { documentEmblems } from '@/theme';

interface Props {
  entry: WaitingEntry;
  time: TimeText;
  onPress?(): void;
}

/** An entry in plain words: why it failed, or when it was saved. */
export function EntryRow({ entry, time, onPress }: Props) {
  const { t } = useTranslation();
  const { kind, whole, heldBack } = entry;
  const { title, emblem, reason } = kind.describe(whole, t);
  const look = whole.problem
    ? ({
        icon: 'alert-circle',
        iconTone: 'danger',
        detail: reason ?? whole.problem.detail,
      } as const)
    : {
        ...documentEmblems[emblem],
        detail: heldBack
          ? t('sync.heldBack')
          : t(whole.stuck ? 'sync.stuck' : 'sync.saved', {
              time: time.recent(whole.savedAt),
            }),
      };
  return <Row {...look} label={title} chevron={!!onPress} onPress={onPress} />;
}
