import { documentEmblems } from '@/theme';

import { Tile, TileGrid } from './Tile';

export default { title: 'Tile' };

export const Figures = () => (
  <TileGrid>
    <Tile {...documentEmblems.order} label="Orders today" count={128} />
    <Tile
      {...documentEmblems.return}
      label="Returns awaiting collection"
      count={4}
    />
    <Tile {...documentEmblems.writeOff} label="Write-offs" count={0} />
  </TileGrid>
);
