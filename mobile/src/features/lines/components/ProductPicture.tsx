import { memo } from 'react';

import { Picture } from '@/components';
import { firstPhotoOf } from '@/data/catalogue';
import { useData, usePhoto } from '@/data/hooks';

/** Lines hold no photo, so each row in view looks its own up. */
export const ProductPicture = memo(function ProductPicture({
  productId,
}: {
  productId: string;
}) {
  const { data: path } = useData(firstPhotoOf(productId));
  return <Picture source={usePhoto(path, 'thumb')} />;
});
