import type { TFunction } from 'i18next';

import type { ListSection } from '@/components';

/** Differences first, each group in the delivery note's order. */
export function lineSections<Line>(
  lines: readonly Line[],
  differs: (line: Line) => boolean,
  t: TFunction,
): ListSection<Line>[] {
  const asExpected = lines.filter(line => !differs(line));
  const count = t('common.lines', { count: asExpected.length });
  return [
    { title: t('receiving.differences.title'), items: lines.filter(differs) },
    { title: `${t('receiving.asExpected')} · ${count}`, items: asExpected },
  ];
}
