import { useState } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { pickPhoto } from '@/platform/photos';
import { CameraDenied, type PhotoOrigin } from '@/platform/photos.shared';

import { Row } from './Row';

interface Props {
  onPhoto(photo: Uint8Array): unknown;
}

/** Rows of a Section that get a shrunk photo from the camera or the library. */
export function PhotoChoices({ onPhoto }: Props) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<Error>();

  async function pick(origin: PhotoOrigin) {
    setFailure(undefined);
    try {
      const photo = await pickPhoto(origin);
      if (photo) await onPhoto(photo);
    } catch (error) {
      setFailure(error as Error);
    }
  }

  return (
    <>
      <Row
        icon="camera-outline"
        tone="action"
        label={t('common.photo.take')}
        onPress={() => pick('camera')}
      />
      <Row
        icon="image-outline"
        tone="action"
        label={t('common.photo.choose')}
        onPress={() => pick('library')}
      />
      {failure && (
        <Row
          icon="alert-circle"
          tone="danger"
          label={failure.message}
          {...(failure instanceof CameraDenied && {
            value: t('common.photo.openSettings'),
            chevron: true,
            onPress: () => Linking.openSettings(),
          })}
        />
      )}
    </>
  );
}
