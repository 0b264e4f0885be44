import { useTranslation } from 'react-i18next';

import { IconButton, useConfirm } from '@/components';
import { useNavigation } from '@/routes';

interface Props {
  label: string;
  question: string;
  onDiscard(): Promise<void>;
}

/** Drops a half-filled form after a question, and leaves its screen. */
export function DiscardButton({ label, question, onDiscard }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function discard() {
    const sure = await confirm({
      title: question,
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
      destructive: true,
    });
    if (!sure) return;
    await onDiscard();
    navigation.goBack();
  }

  return (
    <IconButton icon="trash-can-outline" label={label} onPress={discard} />
  );
}
