import { useState } from 'react';

import { Icon } from './Icon';
import { ListPage } from './ListPage';
import { Picture } from './Picture';
import { Row } from './Row';
import { SearchBox } from './SearchBox';

export default { title: 'ListPage', parameters: { wholeScreen: true } };

const names = Array.from(
  { length: 2000 },
  (_, index) => `Product ${index + 1}`,
);

export function TwoThousandRows() {
  const [search, setSearch] = useState('');
  const found = names.filter(name => name.includes(search));
  return (
    <ListPage
      title="Check lines"
      toolbar={
        <SearchBox
          label="Name or SKU"
          value={search}
          onChangeText={setSearch}
        />
      }
      sections={[
        {
          title: 'Differences',
          footer: 'Received includes damaged.',
          items: found.slice(0, 2),
        },
        { title: 'As expected', items: found.slice(2) },
      ]}
      keyOf={name => name}
      renderItem={name => (
        <Row
          leading={<Picture source={null} />}
          label={name}
          detail="6 of 6 cartons"
          value={<Icon name="check" tone="success" />}
        />
      )}
      empty={{ icon: 'magnify', title: 'Nothing matches' }}
    />
  );
}
