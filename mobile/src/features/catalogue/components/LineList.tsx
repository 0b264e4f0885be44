import { useTranslation } from 'react-i18next';

import type { DcLine } from '@outlet-link/domain';

import { GroupedList } from '@/components';
import type { Draft } from '@/data/drafts';
import { useData, useTime } from '@/data/hooks';
import { schedule, suppliedLines, windowOf } from '@/data/schedule';
import { CutoffRow } from '@/features/lines';

interface Props {
  drafts: readonly Draft[] | undefined;
  onChoose(line: DcLine): void;
}

/** The catalogue's first level: the lines that the outlet is supplied with. */
export function LineList({ drafts, onChoose }: Props) {
  const { t } = useTranslation();
  const time = useTime();
  const supply = useData(schedule);
  return (
    <GroupedList
      query={supply}
      sections={[
        { title: t('catalogue.lines'), items: suppliedLines(supply.data) },
      ]}
      keyOf={(line: DcLine) => line}
      empty={{ title: t('home.noLines') }}
      renderItem={line => (
        <CutoffRow
          channel={line}
          draft={drafts?.find(draft => draft.channel === line)}
          window={windowOf(supply.data, line, time.now)}
          time={time}
          onPress={() => onChoose(line)}
        />
      )}
    />
  );
}
