import { useState } from 'react';

import { Button } from './Button';
import { useConfirm } from './Confirm';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export default { title: 'Sheet' };

export function WithForm() {
  const [open, setOpen] = useState(false);
  const confirm = useConfirm();
  async function find() {
    if (await confirm({ title: 'Open this delivery?', confirmLabel: 'Open' }))
      setOpen(false);
  }
  return (
    <>
      <Button label="Type code" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Type the code"
        message="It is printed under the QR code."
      >
        <Section>
          <TextField label="Code" autoFocus />
        </Section>
        <Button label="Find" onPress={find} />
      </Sheet>
    </>
  );
}
