import { useState } from 'react';

import { Row } from './Row';
import { Section } from './Section';
import { Stepper } from './Stepper';

export default { title: 'Stepper' };

export function InRow() {
  const [short, setShort] = useState(2);
  return (
    <Section>
      <Row
        label="Short"
        trailing={
          <Stepper
            label="Short"
            value={short}
            onChange={setShort}
            max={10}
            invalid={short > 10}
          />
        }
      />
    </Section>
  );
}
