import { useTranslation } from 'react-i18next';

import type { DeliveryWindow, OrderChannel } from '@outlet-link/domain';

import { Chip, Row, Text } from '@/components';
import type { Draft } from '@/data/drafts';
import type { TimeText } from '@/data/timeText';
import { lineEmblems } from '@/theme';

const hourMs = 3_600_000;

interface CountdownProps {
  window: DeliveryWindow | undefined;
  time: TimeText;
}

/** Red in the last hour before a cut-off, amber in the last three. */
export function Countdown({ window, time }: CountdownProps) {
  if (!window) return null;
  const label = time.until(window.cutoffAt);
  const hours = (Date.parse(window.cutoffAt) - time.now) / hourMs;
  return hours < 3 ? (
    <Chip label={label} tone={hours < 1 ? 'danger' : 'warning'} />
  ) : (
    <Text variant="callout" tone="muted">
      {label}
    </Text>
  );
}

interface RowProps extends CountdownProps {
  channel: OrderChannel;
  draft: Draft | undefined;
  onPress(): void;
}

/** A DC line with its next window, the time left, and any draft still to submit. */
export function CutoffRow({ channel, draft, window, time, onPress }: RowProps) {
  const { t } = useTranslation();
  const count = draft?.lines.length ?? 0;
  return (
    <Row
      {...lineEmblems[channel]}
      label={t(`common.dcLines.${channel}`)}
      detail={
        <Text variant="caption" tone="muted">
          {window
            ? t('lines.forWindow', {
                window: time.window(
                  window.deliveryDate,
                  window.deliverySlot,
                  'short',
                ),
              })
            : t('lines.noWindow')}
          {count > 0 && '\n'}
          {count > 0 && (
            <Text variant="label" tone="warning">
              {draft?.unconfirmed
                ? t('lines.unconfirmed')
                : t('lines.notSubmitted', { count })}
            </Text>
          )}
        </Text>
      }
      value={<Countdown window={window} time={time} />}
      onPress={onPress}
    />
  );
}
