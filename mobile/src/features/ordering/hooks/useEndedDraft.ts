import { useEffect, useRef, useState } from 'react';

import type { Draft } from '@/data/drafts';

/** The server's draft that was on screen, once it has been submitted or discarded. */
export function useEndedDraft(draft: Draft | undefined) {
  const [ended, setEnded] = useState<{ id: string; awaited: boolean }>();
  const shown = useRef<typeof ended>(undefined);
  const id = draft?.onServer?.id;
  const unconfirmed = !!draft?.unconfirmed;
  useEffect(() => {
    if (shown.current && shown.current.id !== id) setEnded(shown.current);
    const awaited =
      unconfirmed || (shown.current?.id === id && !!shown.current?.awaited);
    shown.current = id ? { id, awaited } : undefined;
  }, [id, unconfirmed]);
  return ended;
}
