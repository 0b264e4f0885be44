import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';

import { Poller } from '@/data/core/poller';
import { AccountProvider, PhoneProvider } from '@/data/hooks';
import { useProductSearch } from '@/features/lines/hooks/useProductSearch';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

// Each read lasts until the test ends it, and finds one product named as the search.
const mockReads = new Map<string, () => void>();
jest.mock('@/data/catalogue', () => ({
  catalogueLoad: {
    key: 'load',
    topics: [],
    read: async () => ({ data: null }),
  },
  productList: ({ search }) => ({
    key: `products ${search}`,
    topics: [],
    read: () =>
      new Promise(resolve =>
        mockReads.set(search, () => resolve({ data: [{ name: search }] })),
      ),
  }),
}));

const finishRead = search => act(async () => mockReads.get(search)());

async function openSearch() {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const db = { read: work => work(), onChange: () => () => {} };
  const store = configureStore({
    reducer: () => ({ sync: { offline: false } }),
  });
  const account = { db, scope: 'outlet' };
  const poller = new Poller(account as never, [], async () => {});
  const phone = { db, store, current: { account, poller } };
  const drawn = [];
  const { result } = renderHook(
    () => {
      const finder = useProductSearch({ lines: ['frozen'] }, []);
      drawn.push([finder.search, finder.found.query.data?.[0].name]);
      return finder;
    },
    {
      wrapper: ({ children }) => (
        <PhoneProvider phone={phone as never}>
          <AccountProvider>{children}</AccountProvider>
        </PhoneProvider>
      ),
    },
  );
  await finishRead('');
  mockReads.clear();
  drawn.length = 0;
  return { finder: result.current, drawn };
}

test('a search is drawn once, with its products, and keys that come during a read share the next', async () => {
  const { finder, drawn } = await openSearch();
  await act(async () => ['p', 'pe', 'pea'].forEach(finder.hear));
  expect(drawn).toEqual([]);
  await finishRead('p');
  await finishRead('pea');
  expect([...mockReads.keys()]).toEqual(['p', 'pea']);
  expect(drawn).toEqual([
    ['p', 'p'],
    ['pea', 'pea'],
  ]);
});

test('a read that a replacement has overtaken never shows', async () => {
  const { finder, drawn } = await openSearch();
  await act(async () => ['95', '952'].forEach(finder.hear));
  await act(async () => finder.replace('000417'));
  await finishRead('95');
  await finishRead('000417');
  expect(new Set(drawn.map(([search]) => search))).toEqual(new Set(['000417']));
  expect(drawn.at(-1)).toEqual(['000417', '000417']);
});
