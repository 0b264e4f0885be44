import { Picture } from './Picture';
import { Cell, Section } from './Section';

export default { title: 'Picture' };

const orange = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="orange"/></svg>')}`;

export const LoadedAndMissing = () => (
  <Section>
    <Cell>
      <Picture source={{ uri: orange }} size={96} label="An orange" />
      <Picture source={null} size={96} />
    </Cell>
  </Section>
);
