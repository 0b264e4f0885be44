import { createContext, memo, type ReactNode, use, useMemo } from 'react';

import { Picture } from '@/components';
import { firstPhotosOf } from '@/data/catalogue';
import { useData, usePhoto } from '@/data/hooks';

const Paths = createContext<Record<string, string | null> | undefined>(
  undefined,
);

interface Props {
  lines: readonly { productId: string }[] | undefined;
  children: ReactNode;
}

/** Lines hold no photo. One query finds them all, so that scrolling asks for none. */
export function ProductPictures({ lines, children }: Props) {
  const source = useMemo(
    () => firstPhotosOf(lines?.map(({ productId }) => productId) ?? []),
    [lines],
  );
  return <Paths value={useData(source).data}>{children}</Paths>;
}

/** Stands inside the ProductPictures of its document. */
export const ProductPicture = memo(function ProductPicture({
  productId,
}: {
  productId: string;
}) {
  return <Picture source={usePhoto(use(Paths)?.[productId], 'thumb')} />;
});
