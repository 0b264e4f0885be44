import { useState } from 'react';

import { FilterChips, Tabs } from './Choices';

export default { title: 'Choices' };

const options = (...labels: string[]) =>
  labels.map(label => ({ label, value: label }));

export function TabsAndFilters() {
  const [direction, setDirection] = useState('Incoming');
  const [category, setCategory] = useState('All');
  return (
    <>
      <Tabs
        label="Direction"
        options={options('Incoming', 'Outgoing')}
        value={direction}
        onChange={setDirection}
      />
      <FilterChips
        label="Category"
        options={options(
          'All',
          'Citrus',
          'Berries',
          'Apples and pears',
          'Tropical',
        )}
        value={category}
        onChange={setCategory}
      />
    </>
  );
}
