import { type RefObject, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { Assortment } from '@/data/catalogue';
import { usePosting, useReadAhead } from '@/data/hooks';
import { oneAtATime } from '@/outbox/oneAtATime';

import {
  firstPages,
  type ProductList,
  productsToList,
  useProductList,
} from './useProductList';

export interface Finder {
  assortment: Assortment;
  /** The text that `found` answers. */
  search: string;
  found: ProductList;
  field: RefObject<Pick<TextInput, 'clear'> | null>;
  typed(): string;
  /** The box has this text now. */
  hear(text: string): void;
  /** Searches at once. The box shows the text when it is next built; an empty one clears it now. */
  replace(text: string): void;
}

interface Options {
  firstSearch?: string;
  shownAs?: keyof typeof firstPages;
}

/**
 * The products of a search, or else of some categories. The search follows the
 * typed text once its products have been read, so a key costs one drawing
 * rather than two, and keys that come during a read share the next.
 */
export function useProductSearch(
  assortment: Assortment,
  categoryIds: readonly string[] | undefined,
  { firstSearch = '', shownAs = 'rows' }: Options = {},
): Finder {
  const firstPage = firstPages[shownAs];
  const readAhead = useReadAhead();
  const { poller } = usePosting();
  const field: Finder['field'] = useRef(null);
  const [search, setSearch] = useState(firstSearch);
  const latest = useRef({ assortment, categoryIds });
  latest.current = { assortment, categoryIds };

  const [typing] = useState(() => {
    let text = firstSearch;
    let isReplaced = false;
    const catchUp = oneAtATime(async () => {
      const wanted = text;
      const { current } = latest;
      isReplaced = false;
      await readAhead(
        productsToList(
          current.assortment,
          wanted,
          current.categoryIds,
          firstPage,
        ),
      );
      if (!isReplaced) setSearch(wanted);
    });
    return {
      typed: () => text,
      hear(next: string) {
        text = next;
        poller.noteTyping();
        void catchUp();
      },
      replace(next: string) {
        text = next;
        isReplaced = true;
        if (next === '') field.current?.clear();
        setSearch(next);
      },
    };
  });

  const found = useProductList(assortment, search, categoryIds, firstPage);
  return { assortment, search, found, field, ...typing };
}
