import { useMemo } from 'react';

import { faultOf, type LineFault, type Product } from '@outlet-link/domain';

import { productsById } from '@/data/catalogue';
import { useData } from '@/data/hooks';
import type { Ordering } from '@/features/lines';

interface Faults {
  /** By product id, in the draft's order. */
  faults: ReadonlyMap<string, LineFault>;
  products: ReadonlyMap<string, Product> | undefined;
}

/** What the server found, and what the phone's own catalogue shows of lines it has not judged since. */
export function useFaults({ byProduct, from }: Ordering): Faults {
  const { data: products } = useData(productsById([...byProduct.keys()]), {
    keepPrevious: true,
  });
  return useMemo(() => {
    const faults = new Map<string, LineFault>();
    for (const [id, line] of byProduct) {
      const today = products?.get(id);
      const fault =
        line.fault ?? (today && from.length > 0 && faultOf(line, today, from));
      if (fault) faults.set(id, fault);
    }
    return { faults, products };
  }, [byProduct, from, products]);
}
