import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '@outlet-link/domain';

import { Button, IconButton, Notice, notify, useConfirm } from '@/components';
import { discardDraft } from '@/data/draftDecisions';
import type { Draft, DraftLine } from '@/data/drafts';
import { useAccount } from '@/data/hooks';
import { withChange } from '@/data/lineChanges';
import {
  LineEditor,
  type LineEditorHandle,
  totalsText,
  useOrdering,
} from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { DraftHeader } from '../components/DraftHeader';
import { EndedDraft } from '../components/EndedDraft';
import { FaultActions } from '../components/FaultActions';
import { useEndedDraft } from '../hooks/useEndedDraft';
import { useFaults } from '../hooks/useFaults';
import { useSubmit } from '../hooks/useSubmit';
import { faultText, setByText } from '../lineNotes';

const noLines: DraftLine[] = [];

export function DraftScreen({ route, navigation }: ScreenProps<'Draft'>) {
  const { channel } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const ordering = useOrdering(channel);
  const { submit, obstacle } = useSubmit(ordering);
  const { faults, products } = useFaults(ordering);
  const ended = useEndedDraft(ordering.draft.data);
  const [spotlight, setSpotlight] = useState<{ productId: string }>();
  const editor = useRef<LineEditorHandle>(null);
  const line = t(`common.dcLines.${channel}`);

  useEffect(() => {
    if (obstacle?.kind !== 'faults') return;
    setSpotlight(obstacle.draft.lines.find(each => each.fault));
  }, [obstacle]);

  async function discard(shown: Draft) {
    const sure = await confirm({
      title: t('ordering.discard.title', { line }),
      message: t('ordering.discard.message', {
        totals: totalsText(shown.lines),
      }),
      confirmLabel: t('ordering.discard.confirm'),
      cancelLabel: t('ordering.discard.keep'),
      destructive: true,
    });
    if (!sure) return;
    if (!(await discardDraft(account, shown)))
      throw new Error(t('ordering.discard.changed'));
    if (navigation.isFocused()) navigation.goBack();
    notify(t('ordering.discard.done'));
  }

  /** A quantity keyed a moment ago is on screen before the draft has been read again. */
  function submitAsShown(draft: Draft) {
    const ahead = editor.current?.changesAhead() ?? [];
    return submit({
      ...draft,
      lines: ahead.reduce<readonly Line[]>(withChange, draft.lines),
    });
  }

  /** Stands above Submit, where it is in view however long the draft. */
  function hindrance({ unconfirmed }: Draft) {
    const [firstFault] = faults.keys();
    if (unconfirmed) {
      return (
        <Notice
          tone="warning"
          title={t('ordering.submit.unanswered')}
          message={t('ordering.submit.unansweredMessage')}
        />
      );
    }
    if (firstFault) {
      const name = ordering.byProduct.get(firstFault)?.name ?? '';
      const more = t('lines.andMore', { count: faults.size - 1 });
      return (
        <Notice
          tone="danger"
          title={t('ordering.faults.title', { count: faults.size })}
          message={faults.size > 1 ? `${name} ${more}` : name}
          actions={[
            {
              label: t('ordering.faults.show'),
              onPress: () => setSpotlight({ productId: firstFault }),
            },
          ]}
        />
      );
    }
    return (
      obstacle?.kind === 'changed' && (
        <Notice tone="warning" message={t('ordering.draft.changed')} />
      )
    );
  }

  return (
    <LineEditor
      ref={editor}
      title={t('ordering.draft.title', { line })}
      query={ordering.draft}
      lines={ordering.draft.data?.lines ?? noLines}
      ordering={ordering}
      onChange={ordering.save}
      spotlight={spotlight}
      remarkOf={each => setByText(each, account.profile)}
      faultOf={(each, item) => {
        const fault = faults.get(each.productId);
        return fault && faultText(each, fault, item);
      }}
      renderExtra={each => {
        const fault = faults.get(each.productId);
        return (
          fault && (
            <FaultActions
              line={each}
              fault={fault}
              today={products?.get(each.productId)}
              save={ordering.save}
            />
          )
        );
      }}
      actions={draft =>
        draft.lines.length > 0 && (
          <IconButton
            icon="trash-can-outline"
            label={t('ordering.discard.action')}
            onPress={() => discard(draft)}
          />
        )
      }
      above={draft => (
        <>
          {ended && <EndedDraft {...ended} />}
          <DraftHeader draft={draft} ordering={ordering} />
        </>
      )}
      footer={draft => (
        <>
          {draft.lines.length > 0 && hindrance(draft)}
          <Button
            label={t('ordering.submit.action')}
            disabled={draft.lines.length === 0}
            onPress={() => submitAsShown(draft)}
          />
        </>
      )}
    />
  );
}
