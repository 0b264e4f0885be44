import { useTranslation } from 'react-i18next';

import { Page, Tile, TileGrid } from '@/components';
import { useProfile } from '@/data/hooks';
import { useNavigation } from '@/routes';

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
  return (
    <Page title={location.name}>
      <TileGrid>
        {tiles.map(tile => (
          <CountedTile key={tile.route} {...tile} />
        ))}
      </TileGrid>
    </Page>
  );
}
