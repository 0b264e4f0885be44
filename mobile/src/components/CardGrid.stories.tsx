import { CardGrid } from './CardGrid';
import { Page } from './Page';
import { Picture } from './Picture';
import { Cell, Section } from './Section';
import { Text } from './Text';

export default { title: 'CardGrid', parameters: { wholeScreen: true } };

const query = {
  data: Array.from({ length: 15 }, (_, index) => `Product ${index + 1}`),
  error: null,
  offline: false,
  refresh: async () => {},
};

export const Products = () => (
  <Page title="Fruit & Vegetable" scroll={false}>
    <CardGrid
      query={query}
      minCardWidth={150}
      renderCard={name => (
        <Section>
          <Cell>
            <Picture source={null} size={96} width="100%" />
            <Text>{name}</Text>
          </Cell>
        </Section>
      )}
    />
  </Page>
);
