import { Chip, StatusChip } from './Chip';
import { Row } from './Row';
import { Section } from './Section';

export default { title: 'Chip' };

export const Statuses = () => (
  <Section>
    {(
      [
        'draft',
        'submitted',
        'picking',
        'dispatched',
        'delivered',
        'failed',
        'waiting',
      ] as const
    ).map((status, index) => (
      <Row
        key={status}
        label={`OR-1045${index}`}
        value={<StatusChip status={status} />}
      />
    ))}
    <Row label="Frozen" value={<Chip tone="danger" label="18 min" />} />
    <Row
      label="Gala apples 1 kg"
      value={<Chip solid tone="accent" label="5 cartons" />}
    />
  </Section>
);
