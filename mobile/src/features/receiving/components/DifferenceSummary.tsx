import { useTranslation } from 'react-i18next';

import type { CountedLine, Pallet } from '@outlet-link/domain';

import { Notice, Row, Section } from '@/components';
import { differencesOf, differenceText } from '@/data/receiptText';

interface Props {
  missing: readonly Pallet[];
  differences: readonly CountedLine[];
}

/** With more, the sheet's buttons would leave the screen. They all stand behind it. */
const mostShown = 4;

export const contentsKey = (missing: readonly Pallet[]) =>
  missing.every(({ lines }) => lines)
    ? ('receiving.check.contentsKnown' as const)
    : ('receiving.check.contentsUnknown' as const);

const isOver = (line: CountedLine): boolean =>
  line.receivedQty > line.expectedQty;

export function DifferenceSummary({ missing, differences }: Props) {
  const { t } = useTranslation();
  const over = differences.filter(isOver);
  const ordered = [...over, ...differences.filter(line => !isOver(line))];
  const more = ordered.length - mostShown;
  return (
    <>
      {missing.length > 0 && (
        <Notice
          tone="danger"
          title={t('receiving.confirm.missing', { count: missing.length })}
          message={t(contentsKey(missing))}
        />
      )}
      {over.length > 0 && (
        <Notice
          tone="warning"
          message={t('receiving.confirm.extra', { count: over.length })}
        />
      )}
      {ordered.length > 0 && (
        <Section
          footer={
            more > 0 ? t('receiving.confirm.more', { count: more }) : undefined
          }
        >
          {ordered.slice(0, mostShown).map(line => (
            <Row
              key={line.productId}
              label={line.name}
              value={differencesOf(line)
                .map(difference => differenceText(difference, t))
                .join(', ')}
            />
          ))}
        </Section>
      )}
    </>
  );
}
