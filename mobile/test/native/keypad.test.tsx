import { BackHandler } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { KitProvider } from '@/components';
import { Keypad } from '@/features/lines/components/Keypad';
import { Keying } from '@/features/lines/keying';

const item = id => ({
  product: { id, sku: id, name: id, piecesPerPack: 6, packsPerCarton: 4 },
  rule: { allowedUnits: ['carton'], minQty: 1, maxQty: 50 },
  unit: 'carton',
});

function open() {
  const saves = [];
  const keying = new Keying({
    save: ({ product, amount }) => {
      saves.push(`${product.id} ${amount.qty}`);
      return new Promise(() => {});
    },
  });
  void keying.moveTo(item('a'));
  const actions = {
    step: () => void keying.moveTo(item('b')),
    hide: () => void keying.moveTo(),
  };
  render(
    <KitProvider>
      <Keypad {...{ keying, actions }} nextLabel="Next" onLayout={() => {}} />
    </KitProvider>,
  );
  return { keying, saves, field: screen.getByLabelText('Quantity of a') };
}

test('a key typed straight after Enter starts the next row, though the field still holds the last', () => {
  const { keying, saves, field } = open();
  fireEvent.changeText(field, '4');
  fireEvent(field, 'submitEditing');
  fireEvent.changeText(field, '45');
  expect(saves).toEqual(['a 4']);
  expect(keying.entry.text).toBe('5');
  fireEvent.changeText(field, '451');
  fireEvent.changeText(field, '45');
  expect(keying.entry.text).toBe('5');
});

test('Android’s back button saves the row and hides the keypad, and stays on the screen', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { keying, saves } = open();
  fireEvent.press(screen.getByRole('button', { name: '7' }));
  const [, pressBack] = listen.mock.lastCall;
  act(() => void expect(pressBack()).toBe(true));
  expect(saves).toEqual(['a 7']);
  expect(keying.entry).toBeUndefined();
});
