import { useState } from 'react';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  notify,
  PhotoChoices,
  Section,
  Sheet,
  useConfirm,
} from '@/components';
import { useAccount } from '@/data/hooks';
import type { WaitingEntry } from '@/data/waitingItems';
import { isPhotoRefused } from '@/outbox/retryPolicy';
import { useNavigation } from '@/routes';

interface Props {
  entry: WaitingEntry;
  onDeleted?(): void;
}

/** What can be done about an entry. Key it by the entry: it holds state. */
export function EntryActions({ entry, onDeleted }: Props) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const { kind, whole, items } = entry;
  const { title, link } = kind.describe(whole, t);

  async function remove() {
    const unsure = items.some(item => item.mayHaveArrived);
    const sure = await confirm({
      title: t('sync.delete.title', { title }),
      message: t(`sync.delete.${unsure ? 'unsure' : 'unsent'}`),
      confirmLabel: t('common.delete'),
      cancelLabel: t('sync.delete.keep'),
      destructive: true,
    });
    if (!sure) return;
    // The sender has gone on working while the question was open.
    if (await outbox.delete(items)) {
      notify(t('sync.delete.doneUnsure'), { tone: 'warning' });
    } else {
      notify(t('sync.delete.done'));
    }
    onDeleted?.();
  }

  return (
    <>
      {isPhotoRefused(whole) && (
        <ActionRow
          actions={[
            {
              label: t('sync.replacePhoto'),
              onPress: () => setChoosingPhoto(true),
            },
            {
              label: t('sync.sendWithoutPhoto'),
              onPress: () => outbox.replacePhoto(whole, null),
            },
          ]}
        />
      )}
      <ActionRow
        actions={[
          link && {
            label: link.label,
            onPress: () =>
              navigation.dispatch(
                StackActions.push(link.route, { id: link.id }),
              ),
          },
          whole.problem && {
            label: t('common.retry'),
            onPress: () => outbox.retry(whole),
          },
          { label: t('common.delete'), tone: 'danger', onPress: remove },
        ]}
      />
      <Sheet
        open={choosingPhoto}
        onClose={() => setChoosingPhoto(false)}
        title={t('sync.replacePhoto')}
      >
        <Section>
          <PhotoChoices onPhoto={photo => outbox.replacePhoto(whole, photo)} />
        </Section>
      </Sheet>
    </>
  );
}
