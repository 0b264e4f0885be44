import { useState } from 'react';

import { IconButton } from './Button';
import { SearchBox } from './SearchBox';

export default { title: 'SearchBox' };

export function WithScanner() {
  const [search, setSearch] = useState('');
  return (
    <SearchBox
      label="Name or SKU"
      value={search}
      onChangeText={setSearch}
      trailing={
        <IconButton
          icon="barcode-scan"
          tone="accent"
          label="Scan"
          onPress={() => setSearch('FV-1001')}
        />
      }
    />
  );
}
