import {
  type ComponentProps,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';

import { type ListHandle, ListPage, type ListSection } from '@/components';
import { giveSignal, prepareSignals } from '@/platform/signals/signals';

import type { Keying, QuantityItem } from '../keying';
import { Keypad, type KeypadActions } from './Keypad';

export type PageParts<Data> = Pick<
  ComponentProps<typeof ListPage<Data, QuantityItem>>,
  | 'title'
  | 'query'
  | 'actions'
  | 'toolbar'
  | 'footer'
  | 'above'
  | 'below'
  | 'empty'
>;

interface Props<Data> extends PageParts<Data> {
  keying: Keying;
  sections: readonly ListSection<QuantityItem>[];
  renderItem(item: QuantityItem): ReactNode;
  /** When it changes, the list starts again from the top. */
  showing: string;
  /** Given, Next closes the keypad and calls this, rather than going down the list. */
  onDone?(productId: string): void;
  /** The keypad has Remove in place of Last. */
  removable?: boolean;
  /** The row to scroll to, each time this is a new object. */
  spotlight?: { productId: string };
}

/**
 * A list with a quantity in each row. The keypad takes the footer's place, so
 * the footer's action can never overtake a value that is still being typed.
 */
export function QuantityPage<Data>({
  keying,
  showing,
  onDone,
  removable,
  spotlight,
  toolbar,
  ...page
}: Props<Data>) {
  const { t } = useTranslation();
  const list = useRef<ListHandle>(null);
  const latest = useRef({ sections: page.sections, onDone });
  latest.current = { sections: page.sections, onDone };
  const isOpen = useSyncExternalStore(keying.subscribe, () => !!keying.entry);

  const { actions, reveal } = useMemo(() => {
    function position(id = keying.entry?.item.product.id) {
      const items = latest.current.sections.flatMap(section => section.items);
      return { items, at: items.findIndex(item => item.product.id === id) };
    }
    function revealRow(productId?: string) {
      const { at } = position(productId);
      if (at >= 0) list.current?.scrollToIndex(at, { animated: false });
    }
    async function step(by: number) {
      const { entry } = keying;
      if (!entry) return;
      if (keying.holdsRow()) {
        // Someone keying from paper is not looking at the screen.
        prepareSignals();
        giveSignal('wrong');
        return;
      }
      const { onDone: done } = latest.current;
      const { items, at } = position();
      const next = done || at < 0 ? undefined : items[at + by];
      if (!(await keying.moveTo(next))) return;
      done?.(entry.item.product.id);
      revealRow();
    }
    function remove() {
      keying.type('');
      void keying.moveTo();
    }
    return {
      reveal: revealRow,
      actions: {
        step: by => void step(by),
        hide: () => void keying.moveTo(),
        remove: removable ? remove : undefined,
      } satisfies KeypadActions,
    };
  }, [keying, removable]);

  useEffect(() => list.current?.scrollToTop(), [showing]);
  useEffect(
    () => spotlight && reveal(spotlight.productId),
    [reveal, spotlight],
  );

  return (
    <ListPage<Data, QuantityItem>
      {...page}
      ref={list}
      toolbar={!isOpen && toolbar}
      keyOf={item => item.product.id}
      dock={
        isOpen && (
          <Keypad
            keying={keying}
            actions={actions}
            nextLabel={t(onDone ? 'common.done' : 'lines.keypad.next')}
            onLayout={() => reveal()}
          />
        )
      }
    />
  );
}
