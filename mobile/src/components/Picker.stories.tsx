import { useState } from 'react';

import { Picker } from './Picker';
import { Section } from './Section';

export default { title: 'Picker' };

const reasons = ['Damaged', 'Expired', 'Wrong item'].map(label => ({
  label,
  value: label,
}));

export function Reason() {
  const [reason, setReason] = useState<string>();
  return (
    <Section>
      <Picker
        label="Reason"
        options={reasons}
        value={reason}
        onChange={setReason}
        error={!reason && 'Choose a reason'}
      />
    </Section>
  );
}
