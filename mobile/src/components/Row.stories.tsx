import { documentEmblems } from '@/theme';

import { IconButton } from './Button';
import { ActionRow, Row } from './Row';
import { Section } from './Section';
import { notify } from './Toasts';

export default { title: 'Row' };

const onPress = () => notify('Pressed');

export const Rows = () => (
  <>
    <Section
      title="Failed"
      footer="Your counts stay here until you delete them."
    >
      <Row
        icon="alert-circle"
        iconTone="danger"
        label="Receipt for DL-20411"
        detail="Already received by Sam at 05:42"
      />
      <ActionRow
        actions={[
          { label: 'View receipt', onPress },
          { label: 'Retry', onPress },
          { label: 'Delete', tone: 'danger', onPress },
        ]}
      />
    </Section>
    <Section>
      <Row
        {...documentEmblems.writeOff}
        label="Write-off · 3 lines, photo"
        detail="Saved 06:04"
        chevron
        onPress={onPress}
      />
      <Row
        label="7KQ2-M9XD"
        detail="Unknown pallet"
        trailing={
          <IconButton
            icon="close"
            tone="muted"
            label="Dismiss"
            onPress={onPress}
          />
        }
      />
      <Row
        label="From"
        value="Riverside Market and Garden Centre, North Entrance"
      />
      <Row
        label="Extra-mature farmhouse cheddar with caramelised onion 400 g"
        value="4 cartons"
      />
      <Row label="Return to DC" selected onPress={onPress} />
    </Section>
    <Section>
      <Row tone="action" label="Order again" onPress={onPress} />
      <Row tone="danger" label="Cancel order" onPress={onPress} />
    </Section>
  </>
);
