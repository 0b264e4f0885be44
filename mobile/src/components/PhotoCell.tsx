import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dataUriOf } from '@/platform/photos.shared';
import type { ImageSource } from '@/platform/RemoteImage.types';

import { Picture } from './Picture';
import { Cell } from './Section';

interface Props {
  /** The bytes while only the phone has it, and its address afterwards. */
  photo: Uint8Array | ImageSource;
}

/** A row of a Section that shows a photo large. */
export function PhotoCell({ photo }: Props) {
  const { t } = useTranslation();
  const source = useMemo(
    () => ('uri' in photo ? photo : { uri: dataUriOf(photo) }),
    [photo],
  );
  return (
    <Cell>
      <Picture
        source={source}
        size={220}
        width="100%"
        placeholder="image-outline"
        label={t('common.photo.title')}
      />
    </Cell>
  );
}
