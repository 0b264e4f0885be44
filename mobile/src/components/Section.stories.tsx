import { Cell, Section } from './Section';
import { Text } from './Text';

export default { title: 'Section' };

export const WithFreeContent = () => (
  <Section title="About" footer="Keep frozen at −18 °C.">
    <Cell>
      <Text>Stone-baked, with mozzarella and basil.</Text>
    </Cell>
  </Section>
);
