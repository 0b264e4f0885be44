import { useTranslation } from 'react-i18next';

import { Page, Tile, TileGrid } from '@/components';
import { useData, usePhone, useProfile } from '@/data/hooks';
import { schedule } from '@/data/schedule';
import { useNavigation } from '@/routes';

import { Cutoffs } from '../components/Cutoffs';
import { type HomeTile, tiles } from '../tiles';

function CountedTile({ route, label, useCount, ...emblem }: HomeTile) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      {...emblem}
      label={t(label)}
      count={useCount?.()}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function HomeScreen() {
  const { location } = useProfile();
  const phone = usePhone();
  const query = useData(schedule);
  return (
    // The tiles work before the schedule has ever arrived.
    <Page
      title={location.name}
      query={{ ...query, data: true, refresh: () => phone.syncNow() }}
    >
      <Cutoffs />
      <TileGrid>
        {tiles.map(tile => (
          <CountedTile key={tile.route} {...tile} />
        ))}
      </TileGrid>
    </Page>
  );
}
