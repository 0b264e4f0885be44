import { useTranslation } from 'react-i18next';

import { schedule } from '../schedule';
import { TimeText } from '../timeText';
import { useData } from './useData';
import { useNow } from './useNow';

/** The poll keeps the schedule fresh; a screen that only tells the time need not ask for it too. */
const storedSchedule = { ...schedule, origin: undefined };

/** Use it once per screen, not per row: the screen renders again each minute. */
export function useTime(): TimeText {
  const { t } = useTranslation();
  const now = useNow();
  const { data } = useData(storedSchedule);
  const phoneZone = [
    { from: '2000-01-01', minutes: -new Date().getTimezoneOffset() },
  ];
  return new TimeText(data?.offsets ?? phoneZone, now, t);
}
