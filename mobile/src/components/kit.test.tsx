import { createRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  Button,
  ErrorBoundary,
  KitProvider,
  ListPage,
  notify,
  Page,
  Picker,
  Row,
  SearchBox,
  Stepper,
  Text,
  TextField,
  useConfirm,
  useLeaveGuard,
  withSteadyPress,
} from '.';
import { listEntries } from './listEntries';

const show = ui => render(ui, { wrapper: KitProvider });
const button = name => screen.getByRole('button', { name });
const tap = name => act(async () => fireEvent.press(button(name)));
const query = state => ({
  data: undefined,
  error: null,
  offline: false,
  refresh: jest.fn(async () => {}),
  ...state,
});

beforeEach(() => jest.useFakeTimers());

describe.each(Object.entries({ Button, Row }))('%s', (_name, Pressed) => {
  test('a second tap is ignored until the first has finished', async () => {
    let finish;
    const save = jest.fn(() => new Promise(resolve => (finish = resolve)));
    show(<Pressed label="Save" onPress={save} />);
    act(() => {
      fireEvent.press(button('Save'));
      fireEvent.press(button('Save'));
    });
    expect(save).toHaveBeenCalledTimes(1);
    await act(async () => finish());
    await tap('Save');
    expect(save).toHaveBeenCalledTimes(2);
  });

  test('a failure is shown, and the tap can be tried again', async () => {
    const save = jest.fn().mockRejectedValue(new Error('The phone is full'));
    show(<Pressed label="Save" onPress={save} />);
    await tap('Save');
    expect(screen.getByText('The phone is full')).toBeOnTheScreen();
    await tap('Save');
    expect(save).toHaveBeenCalledTimes(2);
  });
});

describe('Page', () => {
  const page = state => (
    <Page
      title="Order"
      query={state}
      footer={number => <Text>Cancel {number}</Text>}
    >
      {number => <Text>{number}</Text>}
    </Page>
  );

  test('goes from loading through an error and Retry to its content', async () => {
    show(page(query({})));
    expect(screen.getByLabelText('Loading')).toHaveProp('accessibilityLabel');
    expect(screen.queryByText(/Cancel/)).toBeNull();

    const failed = query({ error: new Error('The server is restarting') });
    screen.rerender(page(failed));
    expect(screen.getByText('The server is restarting')).toBeOnTheScreen();
    await tap('Retry');
    expect(failed.refresh).toHaveBeenCalledTimes(1);

    screen.rerender(page(query({ data: 'OR-1' })));
    expect(screen.getByText('OR-1')).toBeOnTheScreen();
    expect(screen.getByText('Cancel OR-1')).toBeOnTheScreen();
  });

  test('offline, it shows what is stored and its age, or says that nothing is', () => {
    show(page(query({ offline: true })));
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
    screen.rerender(
      page(
        query({ offline: true, data: 'OR-1', staleNote: 'Updated 2 h ago' }),
      ),
    );
    expect(screen.getByText('OR-1')).toBeOnTheScreen();
    expect(screen.getByText('Updated 2 h ago')).toBeOnTheScreen();
  });

  test('a pull refreshes it', async () => {
    const loaded = query({ data: 'OR-1' });
    show(page(loaded));
    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );
    expect(loaded.refresh).toHaveBeenCalledTimes(1);
  });
});

test('a steady control calls the newest handler without being drawn again', async () => {
  const draw = jest.fn(props => <Row {...props} />);
  const Steady = withSteadyPress(draw);
  const [old, newest] = [jest.fn(), jest.fn()];
  show(<Steady label="Save" onPress={old} />);
  screen.rerender(<Steady label="Save" onPress={newest} />);
  await tap('Save');
  expect(old).not.toHaveBeenCalled();
  expect(newest).toHaveBeenCalledTimes(1);
  expect(draw).toHaveBeenCalledTimes(1);
});

test('a search box that keeps its text is not set by a late value, and forgets its first text when cleared', () => {
  const ref = createRef<{ clear(): void }>();
  const box = value => (
    <SearchBox
      keepsText
      label="Find"
      onChangeText={() => {}}
      {...{ ref, value }}
    />
  );
  const field = () => screen.getByLabelText('Find').props;
  show(box('pea'));
  screen.rerender(box('peas'));
  expect(field().value).toBeUndefined();
  expect(field().defaultValue).toBe('pea');
  act(() => ref.current.clear());
  expect(field().defaultValue).toBe('');
});

describe('ListPage', () => {
  const list = data => (
    <ListPage
      title="Lines"
      query={query({ data })}
      sections={items => [{ title: 'All', items }]}
      keyOf={String}
      renderItem={item => <Row label={`Line ${item}`} />}
      empty={{ title: 'No lines' }}
    />
  );

  test('draws only a screenful or so of 2,000 rows', () => {
    show(list([...Array(2000).keys()]));
    expect(screen.getByText('Line 0')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Line /).length).toBeLessThan(60);
  });

  test('says that it is empty only once it has loaded', () => {
    show(list(undefined));
    expect(screen.queryByText('No lines')).toBeNull();
    screen.rerender(list([]));
    expect(screen.getByText('No lines')).toBeOnTheScreen();
  });

  test('a grid skips empty sections and numbers items across the rest', () => {
    const sections = [
      { title: 'A', items: ['a', 'b', 'c'] },
      { title: 'None', items: [] },
      { footer: 'End', items: ['d'] },
    ];
    expect(listEntries(sections, String)).toMatchObject([
      { text: 'A' },
      { item: 'a', index: 0, first: true, last: false },
      { item: 'b', index: 1, first: false, last: false },
      { item: 'c', index: 2, first: false, last: true },
      { item: 'd', index: 3, first: true, last: true },
      { text: 'End' },
    ]);
  });
});

test('a stepper keeps its buttons in bounds, and reports typing unchanged', async () => {
  function Short() {
    const [value, setValue] = useState(49);
    return (
      <>
        <Stepper label="Short" value={value} onChange={setValue} max={50} />
        <Text>Counted {value}</Text>
      </>
    );
  }
  show(<Short />);
  await tap('Increase Short');
  expect(button('Increase Short')).toBeDisabled();
  const field = screen.getByLabelText('Short');
  for (const [typed, counted] of [
    ['60', 60],
    ['6.5', 60],
    ['', 0],
  ]) {
    fireEvent.changeText(field, typed);
    expect(field).toHaveDisplayValue(typed);
    expect(screen.getByText(`Counted ${counted}`)).toBeOnTheScreen();
  }
  expect(button('Decrease Short')).toBeDisabled();
});

test('a secure field can show its text', async () => {
  show(<TextField label="Password" secure />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await tap('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('on iOS a picker opens its wheel in a sheet', async () => {
  const onChange = jest.fn();
  show(
    <Picker
      label="Pallets"
      options={[{ value: 2, label: 'Two' }]}
      value={undefined}
      onChange={onChange}
    />,
  );
  await tap(/Pallets/);
  fireEvent(
    screen.UNSAFE_getByProps({ prompt: 'Pallets' }),
    'valueChange',
    '2',
  );
  expect(onChange).toHaveBeenCalledWith(2);
});

test('a question answers yes only for its confirming button', async () => {
  let confirm;
  function Asker() {
    confirm = useConfirm();
    return null;
  }
  show(<Asker />);
  const answers = [];
  const ask = () =>
    act(
      () => void answers.push(confirm({ title: 'Sure?', confirmLabel: 'Yes' })),
    );
  for (const name of ['Yes', 'Cancel', 'Close']) {
    ask();
    await tap(name);
  }
  ask();
  ask();
  await tap('Yes');
  expect(await Promise.all(answers)).toEqual([true, false, false, false, true]);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('leaving unsaved work asks first, unless it has just been saved', async () => {
  const Stack = createNativeStackNavigator();
  const List = ({ navigation }) => (
    <Button label="New" onPress={() => navigation.navigate('Form')} />
  );
  function Form({ navigation }) {
    const release = useLeaveGuard(true);
    const save = () => {
      release();
      navigation.goBack();
    };
    return (
      <>
        <Button label="Leave" onPress={() => navigation.goBack()} />
        <Button label="Save" onPress={save} />
      </>
    );
  }
  show(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="List" component={List} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of ['New', 'Leave', 'Keep editing', 'Leave', 'Discard'])
    await tap(name);
  expect(screen.queryByText('Leave')).toBeNull();
  for (const name of ['New', 'Save']) await tap(name);
  expect(screen.queryByText('Leave')).toBeNull();
});

test("a toast's action runs and dismisses it", async () => {
  const undo = jest.fn();
  show(<Text>Draft</Text>);
  act(() => notify('Removed', { action: { label: 'Undo', onPress: undo } }));
  await tap('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a screen that throws can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('No such line');
    return <Text>Mended</Text>;
  }
  show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('No such line')).toBeOnTheScreen();
  broken = false;
  await tap('Retry');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
