import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Row';
import { Section } from './Section';

const marks = {
  done: { name: 'check-circle', tone: 'success' },
  stopped: { name: 'close-circle', tone: 'danger' },
  ahead: { name: 'circle-outline', tone: 'muted' },
} as const;

export interface TimelineStep {
  label: string;
  detail?: string;
  state: keyof typeof marks;
}

export function Timeline({
  title,
  steps,
}: {
  title?: string;
  steps: readonly TimelineStep[];
}) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {steps.map(({ label, detail, state }, index) => (
        <Row
          key={index}
          leading={
            <Icon {...marks[state]} label={t(`common.steps.${state}`)} />
          }
          label={label}
          detail={detail}
          tone={state === 'ahead' ? 'muted' : undefined}
        />
      ))}
    </Section>
  );
}
