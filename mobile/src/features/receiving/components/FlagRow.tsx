import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@/components';
import { useAccount } from '@/data/hooks';
import { dismissFlag, type Finding, type Flag } from '@/data/tally';
import { useNavigation } from '@/routes';
import type { Emblem } from '@/theme';

import { findingText, shortCode } from '../deliveryText';

const emblems: Record<Finding['kind'], Emblem> = {
  counted: { icon: 'check-circle', iconTone: 'success' },
  note: { icon: 'check-circle', iconTone: 'success' },
  duplicate: { icon: 'alert', iconTone: 'warning' },
  received: { icon: 'alert', iconTone: 'warning' },
  unchecked: { icon: 'cloud-question-outline', iconTone: 'warning' },
  unknown: { icon: 'help-circle', iconTone: 'danger' },
  elsewhere: { icon: 'close-circle', iconTone: 'danger' },
  void: { icon: 'close-circle', iconTone: 'danger' },
};

export function FlagRow({ flag }: { flag: Flag }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { finding } = flag;
  const code = shortCode(flag.code);

  function detail(): string {
    if (finding.kind === 'unchecked')
      return t('receiving.findings.uncheckedKept');
    if (finding.kind === 'duplicate')
      return t('receiving.findings.duplicateKept', {
        position: finding.position,
      });
    return findingText(
      finding,
      finding.kind === 'counted' ? null : flag.under,
      t,
    );
  }

  return (
    <Row
      {...emblems[finding.kind]}
      label={code}
      detail={detail()}
      onPress={
        finding.kind === 'received'
          ? () => navigation.navigate('Receipt', { id: finding.receiptId })
          : undefined
      }
      trailing={
        <IconButton
          icon="close"
          tone="muted"
          label={t('receiving.scan.dismiss', { code })}
          onPress={() => dismissFlag(account, flag.key)}
        />
      }
    />
  );
}
