import { documentEmblems, lineEmblems } from '@/theme';

import { Button, IconButton } from './Button';
import { Chip } from './Chip';
import { type Chrome, ChromeContext } from './Frame';
import { Banner } from './Notice';
import { Page } from './Page';
import type { PageQuery } from './Query';
import { Row } from './Row';
import { Section } from './Section';
import { Tile, TileGrid } from './Tile';
import { notify } from './Toasts';

export default { title: 'Page', parameters: { wholeScreen: true } };

const onPress = () => notify('Pressed');

const chrome: Chrome = {
  leading: { kind: 'menu', onPress },
  banner: (
    <Banner
      icon="cloud-off-outline"
      message="Offline – 2 items waiting"
      onPress={onPress}
    />
  ),
};

export const Home = () => (
  <ChromeContext value={chrome}>
    <Page
      title="Riverside Market"
      actions={
        <IconButton
          icon="cloud-check-outline"
          tone="success"
          label="Sync"
          onPress={onPress}
        />
      }
      footer={<Button label="Review draft · 2 lines" onPress={onPress} />}
    >
      <Section title="Next cut-offs">
        <Row
          {...lineEmblems.frozen}
          label="Frozen"
          detail="For Thu 7 Jan, AM · 24 lines not submitted"
          value={<Chip tone="danger" label="18 min" />}
          onPress={onPress}
        />
        <Row
          {...lineEmblems.fruit_veg}
          label="Fruit & Vegetable"
          detail="For Thu 7 Jan, AM"
          value={<Chip tone="warning" label="2 h 18 min" />}
          onPress={onPress}
        />
        <Row
          {...lineEmblems.grocery}
          label="Grocery"
          detail="For Fri 8 Jan, PM"
          value="4 h 18 min"
          onPress={onPress}
        />
      </Section>
      <TileGrid>
        <Tile
          {...documentEmblems.newOrder}
          label="New order"
          onPress={onPress}
        />
        <Tile
          {...documentEmblems.draft}
          label="Drafts"
          count={2}
          onPress={onPress}
        />
        <Tile
          {...documentEmblems.order}
          label="Orders"
          count={7}
          onPress={onPress}
        />
        <Tile
          {...documentEmblems.receipt}
          label="Receiving"
          count={3}
          onPress={onPress}
        />
      </TileGrid>
    </Page>
  </ChromeContext>
);

function Order(state: Partial<PageQuery<string>>) {
  const query = {
    data: undefined,
    error: null,
    offline: false,
    refresh: async () => notify('Refreshed'),
    ...state,
  };
  return (
    <Page title="OR-10452" query={query}>
      {window => (
        <Section title="Delivery window">
          <Row {...documentEmblems.delivery} label={window} />
        </Section>
      )}
    </Page>
  );
}

export const Loading = () => <Order />;
export const Failed = () => (
  <Order error={new Error('The server is restarting.')} />
);
export const Offline = () => <Order offline />;
export const Stored = () => (
  <Order offline data="Friday 8 January, AM" staleNote="Updated 2 h ago" />
);
