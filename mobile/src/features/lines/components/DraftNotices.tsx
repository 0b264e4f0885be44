import { useTranslation } from 'react-i18next';

import type { DraftNotice } from '@outlet-link/domain';

import { Notice } from '@/components';
import { dismissNotices, type Draft } from '@/data/drafts';
import { useAccount } from '@/data/hooks';
import { i18n } from '@/i18n';

import { amountText, firstFew } from '../lineText';

function noticeText(notice: DraftNotice): string {
  if (notice.kind === 'replaced') {
    const { name, previous, previousByName: by } = notice;
    return i18n.t('lines.notices.replaced', {
      name,
      by,
      amount: amountText(previous),
    });
  }
  const { orderNumber: number, changeCount: count } = notice;
  return number
    ? i18n.t('lines.notices.late', { number, count })
    : i18n.t('lines.notices.discarded', { count });
}

/** What the server said of this person's edits. It stays until they have read it. */
export function DraftNotices({
  draft,
  onOpen,
}: {
  draft: Draft;
  onOpen?(): void;
}) {
  const { t } = useTranslation();
  const account = useAccount();
  const { channel, notices } = draft;
  if (notices.length === 0) return null;
  const lateFirst = [...notices].sort((a, b) => a.kind.localeCompare(b.kind));
  return (
    <Notice
      tone="warning"
      title={t('lines.notices.title', { line: t(`common.dcLines.${channel}`) })}
      message={firstFew(lateFirst.map(noticeText)).join('\n')}
      actions={[
        onOpen && { label: t('lines.notices.open'), onPress: onOpen },
        {
          label: t('lines.notices.dismiss'),
          onPress: () => dismissNotices(account, channel),
        },
      ]}
    />
  );
}
