import { useTranslation } from 'react-i18next';

import type { ReturnSummary } from '@outlet-link/domain';

import { Row } from '@/components';
import type { Shown } from '@/data/returnWrites';
import type { TimeText } from '@/data/timeText';
import { useNavigation } from '@/routes';

import { ProgressChips } from './ProgressChips';

interface Props {
  summary: Shown<ReturnSummary>;
  time: TimeText;
  /** For a list of several outlets' returns. */
  namesOutlet?: boolean;
}

export function ReturnRow({ summary, time, namesOutlet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number, kind, status, unsent, location, lineCount } = summary;
  const facts = [number, t('common.lines', { count: lineCount })];
  return (
    <Row
      label={namesOutlet ? location.name : t(`returns.kinds.${kind}`)}
      detail={`${facts.filter(Boolean).join(' · ')}\n${time.moment(summary.at ?? summary.createdAt)}`}
      value={
        <ProgressChips status={number ? status : undefined} unsent={unsent} />
      }
      chevron
      onPress={() => navigation.navigate('Return', { id })}
    />
  );
}
