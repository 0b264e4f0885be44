import { useState } from 'react';

import { PhotoCell } from './PhotoCell';
import { PhotoChoices } from './PhotoChoices';
import { Section } from './Section';

export default { title: 'Photo' };

export function PickAndShow() {
  const [photo, setPhoto] = useState<Uint8Array>();
  return (
    <Section title="Photo">
      {photo && <PhotoCell photo={photo} />}
      <PhotoChoices onPhoto={setPhoto} />
    </Section>
  );
}
