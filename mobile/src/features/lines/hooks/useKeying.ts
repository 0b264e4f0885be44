import { useCallback, useEffect, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { limits, type Line } from '@outlet-link/domain';

import { notify, notifyFailure } from '@/components';
import type { LineChange } from '@/data/lineChanges';
import { onForegroundChange } from '@/platform/foreground';

import { Keying } from '../keying';
import { amountText, quantityErrorText } from '../lineText';
import { useUnusualQuestion } from './useUnusualQuestion';

export type SaveChange = (change: LineChange) => Promise<void> | void;

/** What is typed is saved when the screen or the app is left. */
export function useKeying(
  lines: readonly Line[] | undefined,
  save: SaveChange,
): Keying {
  const { t } = useTranslation();
  const confirm = useUnusualQuestion();
  const latest = useRef({ lines, save });
  latest.current = { lines, save };

  const [keying] = useState(
    () =>
      new Keying({
        confirm,
        saveFailed: notifyFailure,
        async save(change) {
          const most = limits.linesPerDocument;
          if (!change.seen && (latest.current.lines?.length ?? 0) >= most) {
            throw new Error(t('lines.tooMany', { count: most }));
          }
          await latest.current.save(change);
        },
        dropped({ item, before, unit }, cause) {
          const { name } = item.product;
          const error = quantityErrorText(cause, unit, item.rule);
          notify(
            before
              ? t('lines.kept', { name, error, amount: amountText(before) })
              : t('lines.notAdded', { name, error }),
            { tone: 'warning' },
          );
        },
      }),
  );

  useEffect(() => keying.caughtUp(), [keying, lines]);
  useEffect(
    () => onForegroundChange(inFront => inFront || keying.saveSoFar()),
    [keying],
  );
  useFocusEffect(useCallback(() => () => void keying.moveTo(), [keying]));
  return keying;
}
