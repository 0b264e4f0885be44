import { useTranslation } from 'react-i18next';

import { Cell, Section, Text } from '@/components';
import { drafts } from '@/data/drafts';
import { useData, useProfile, useTime } from '@/data/hooks';
import { schedule, windowOf } from '@/data/schedule';
import { CutoffRow, DraftNotices } from '@/features/lines';
import { useNavigation } from '@/routes';

/** Each line's next cut-off, the most urgent first, under any news of its draft. */
export function Cutoffs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useTime();
  const isVan = useProfile().location.type === 'van';
  const { data: supply } = useData(schedule);
  const { data: all = [] } = useData(drafts);
  if (!supply) return null;

  const rows = supply.lines
    .map(({ dcLine: channel }) => {
      const draft = all.find(each => each.channel === channel);
      const window = windowOf(supply, channel, time.now);
      const due = window ? Date.parse(window.cutoffAt) : Number.MAX_VALUE;
      return { channel, draft, window, due, started: !!draft?.lines.length };
    })
    .filter(row => row.channel !== 'van_sales' || isVan || row.started)
    .sort((a, b) => a.due - b.due);

  return (
    <>
      {all.map(draft => (
        <DraftNotices
          key={draft.channel}
          draft={draft}
          onOpen={() =>
            navigation.navigate('Draft', { channel: draft.channel })
          }
        />
      ))}
      <Section title={t('home.cutoffs')}>
        {rows.map(({ channel, draft, window, started }) => (
          <CutoffRow
            key={channel}
            {...{ channel, draft, window, time }}
            onPress={() =>
              navigation.navigate(started ? 'Draft' : 'OrderSheet', { channel })
            }
          />
        ))}
        {rows.length === 0 && (
          <Cell>
            <Text tone="muted">{t('home.noLines')}</Text>
          </Cell>
        )}
      </Section>
    </>
  );
}
