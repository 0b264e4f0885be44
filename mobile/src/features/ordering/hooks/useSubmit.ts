import { useCallback, useRef, useState } from 'react';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { notify, useConfirm } from '@/components';
import {
  type Obstacle,
  reviewDraft,
  type Reviewed,
  type ShownDraft,
  submitDraft,
} from '@/data/draftDecisions';
import { useAccount } from '@/data/hooks';
import type { Ordering } from '@/features/lines';
import { type Routes, useNavigation } from '@/routes';

import {
  newWindowQuestion,
  retryQuestion,
  submitQuestion,
} from '../submitQuestions';

const draftScreens: readonly (keyof Routes)[] = [
  'Catalogue',
  'Product',
  'OrderSheet',
  'Draft',
];

/** Opens the new order. Back from there skips the screens that wrote its draft. */
export function useShowSubmitted(): (id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    id =>
      navigation.dispatch(state => {
        const routes = [
          ...state.routes.filter(route => !draftScreens.includes(route.name)),
          { name: 'Order', params: { id, justSubmitted: true } },
        ];
        return CommonActions.reset({
          index: routes.length - 1,
          routes,
        } as never);
      }),
    [navigation],
  );
}

interface Submit {
  submit(shown: ShownDraft): Promise<void>;
  /** What stopped the last attempt. */
  obstacle: Obstacle | undefined;
}

/** Review, confirm, send; and for whatever comes in between, a question or a message. */
export function useSubmit(ordering: Ordering): Submit {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSubmitted = useShowSubmitted();
  const [obstacle, setObstacle] = useState<Obstacle>();
  // The window and the time move on while a question is open.
  const latest = useRef(ordering);
  latest.current = ordering;

  async function send(reviewed: Reviewed): Promise<Obstacle | undefined> {
    let { window } = latest.current;
    if (!window) throw new Error(t('ordering.noWindow'));
    let question = submitQuestion(reviewed.draft, window, latest.current);
    while (await confirm(question)) {
      const outcome = await submitDraft(account, reviewed, window);
      if (outcome.kind === 'submitted') {
        const { id, number } = outcome.order;
        if (navigation.isFocused()) showSubmitted(id);
        else notify(t('ordering.submit.done', { number }), { tone: 'success' });
        return undefined;
      }
      if (outcome.kind !== 'window') return outcome;
      question = newWindowQuestion(
        window,
        outcome.window,
        latest.current.time,
        account.now(),
      );
      window = outcome.window;
    }
    return undefined;
  }

  async function submit(shown: ShownDraft): Promise<void> {
    setObstacle(undefined);
    const review = await reviewDraft(account, shown);
    const stopped = review.kind === 'reviewed' ? await send(review) : review;
    setObstacle(stopped);
    if (stopped?.kind !== 'unreachable') return;
    if (await confirm(retryQuestion(stopped.reason, latest.current)))
      await submit(shown);
  }

  return { submit, obstacle };
}
