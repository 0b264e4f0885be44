import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Pallet, printedCode } from '@outlet-link/domain';

import { IconButton, Row } from '@/components';

interface Props {
  pallet: Pallet;
  scanned: boolean;
  /** Takes a scanned pallet back, or counts another by hand. */
  onToggle(pallet: Pallet, scanned: boolean): Promise<void>;
}

export const PalletRow = memo(function PalletRow({
  pallet,
  scanned,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const { position, qrCode, lines } = pallet;
  const toggle = () => onToggle(pallet, scanned);
  return (
    <Row
      icon={scanned ? 'check-circle' : 'circle-outline'}
      iconTone={scanned ? 'success' : 'muted'}
      label={t('receiving.pallet', { position })}
      detail={[
        printedCode(qrCode),
        lines && t('common.lines', { count: lines.length }),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={scanned ? undefined : toggle}
      trailing={
        scanned && (
          <IconButton
            icon="undo"
            tone="muted"
            label={t('receiving.scan.undoPallet', { position })}
            onPress={toggle}
          />
        )
      }
    />
  );
});
