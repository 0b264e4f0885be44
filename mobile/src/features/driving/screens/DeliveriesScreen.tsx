import { useTranslation } from 'react-i18next';

import { ListPage, Row, Section, sectionsBy } from '@/components';
import { useData, useTime } from '@/data/hooks';
import {
  returnsOffRound,
  statusOf,
  type Stop,
  stops,
  unsentOf,
} from '@/data/stops';
import { ProgressChips } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

import { StopNumber } from '../components/StopNumber';
import { loadText } from '../loadText';

export function DeliveriesScreen({ navigation }: ScreenProps<'Deliveries'>) {
  const { t } = useTranslation();
  const time = useTime();
  const query = useData(stops);
  const { data: offRound = [] } = useData(returnsOffRound);

  function renderStop(stop: Stop) {
    const status = statusOf(stop);
    const count = stop.returns.filter(
      each => each.status === 'approved',
    ).length;
    const load = loadText(stop.deliveries, t);
    return (
      <Row
        leading={
          <StopNumber
            number={stop.stopSeq}
            done={status === 'delivered' && count === 0}
          />
        }
        label={stop.location.name}
        detail={
          count > 0 ? `${load}\n${t('driving.returns', { count })}` : load
        }
        value={<ProgressChips status={status} unsent={unsentOf(stop)} />}
        chevron
        onPress={() => navigation.navigate('Stop', { key: stop.key })}
      />
    );
  }

  return (
    <ListPage
      title={t('driving.title')}
      query={query}
      sections={all =>
        sectionsBy(all, ({ date, slot }) => time.window(date, slot))
      }
      keyOf={stop => stop.key}
      renderItem={renderStop}
      below={
        offRound.length > 0 && (
          <Section>
            <Row
              {...documentEmblems.return}
              label={t('driving.offRound.title')}
              value={offRound.length}
              chevron
              onPress={() => navigation.navigate('Collections')}
            />
          </Section>
        )
      }
      empty={{
        icon: documentEmblems.delivery.icon,
        title: t('driving.empty.title'),
        message: t('driving.empty.message'),
      }}
    />
  );
}
