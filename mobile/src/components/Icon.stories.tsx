import { documentEmblems, lineEmblems } from '@/theme';

import { Row } from './Row';
import { Section } from './Section';

export default { title: 'Icon' };

export const Emblems = () => (
  <Section>
    {Object.entries({ ...lineEmblems, ...documentEmblems }).map(
      ([name, emblem]) => (
        <Row key={name} label={name} {...emblem} />
      ),
    )}
  </Section>
);
