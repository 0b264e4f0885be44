import { useState } from 'react';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { limits, returnInput, returnReasons } from '@outlet-link/domain';

import {
  Button,
  notify,
  notifyFailure,
  Page,
  Picker,
  Row,
  Section,
  TextField,
} from '@/components';
import { validateWith } from '@/data/formErrors';
import { useAccount, useData, useKeepChanges } from '@/data/hooks';
import { withChange } from '@/data/lineChanges';
import {
  keepReturnForm,
  type NewReturn,
  requestReturn,
  type ReturnFields,
  returnForm,
} from '@/data/returnWrites';
import { DiscardButton, LineEditor } from '@/features/lines';
import { useNavigation } from '@/routes';

const kinds = ['to_dc', 'outlet'] as const;

const withReasons = ({ reasons, lines, ...fields }: ReturnFields) => ({
  ...fields,
  lines: lines.map(line => ({ ...line, reason: reasons[line.productId] })),
});

/** Read once: from then on the form holds the newer copy. */
const asLeft = { ...returnForm, key: `${returnForm.key} as left`, topics: [] };

export function NewReturnScreen() {
  const { t } = useTranslation();
  const query = useData(asLeft);
  return query.data === undefined ? (
    <Page title={t('returns.new')} query={query}>
      {null}
    </Page>
  ) : (
    <ReturnForm kept={query.data} />
  );
}

function ReturnForm({ kept }: { kept: ReturnFields | null }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  // The id is the form's own, so saving it twice makes one return.
  const [initialValues] = useState<ReturnFields>(
    () =>
      kept ?? {
        id: account.newId(),
        kind: 'to_dc',
        note: '',
        lines: [],
        reasons: {},
      },
  );
  const form = useFormik({
    initialValues,
    validate: fields => validateWith(returnInput)(withReasons(fields)),
    async onSubmit(fields) {
      await requestReturn(account, withReasons(fields) as NewReturn);
      notify(t('returns.saved'), { tone: 'success' });
      navigation.goBack();
    },
  });
  const { values } = form;

  useKeepChanges(values, () =>
    keepReturnForm(account, values).catch(notifyFailure),
  );

  async function submit() {
    // A line without its reason may be scrolled out of sight.
    if (values.lines.length === 0)
      notify(t('returns.needsLines'), { tone: 'warning' });
    else if (values.lines.some(line => !values.reasons[line.productId]))
      notify(t('returns.needsReasons'), { tone: 'warning' });
    await form.submitForm();
  }

  return (
    <LineEditor
      title={t('returns.new')}
      actions={
        (kept || form.dirty) && (
          <DiscardButton
            label={t('returns.discard')}
            question={t('returns.discardTitle')}
            onDiscard={() => keepReturnForm(account, null)}
          />
        )
      }
      lines={values.lines}
      onChange={change =>
        void form.setValues(now => ({
          ...now,
          lines: withChange(now.lines, change),
        }))
      }
      renderExtra={({ productId }) => (
        <Picker
          label={t('common.reason')}
          options={returnReasons.map(value => ({
            value,
            label: t(`common.reasons.${value}`),
          }))}
          value={values.reasons[productId]}
          onChange={reason =>
            form.setFieldValue(`reasons.${productId}`, reason)
          }
          error={
            form.submitCount > 0 &&
            !values.reasons[productId] &&
            t('returns.needsReason')
          }
        />
      )}
      below={
        <>
          <Section title={t('returns.kind')}>
            {kinds.map(kind => (
              <Row
                key={kind}
                label={t(`returns.kinds.${kind}`)}
                detail={t(`returns.kindHelp.${kind}`)}
                selected={values.kind === kind}
                onPress={() => form.setFieldValue('kind', kind)}
              />
            ))}
          </Section>
          <Section>
            <TextField
              multiline
              label={t('returns.noteLabel')}
              maxLength={limits.noteCharacters}
              value={values.note}
              onChangeText={form.handleChange('note')}
              error={form.errors.note}
            />
          </Section>
        </>
      }
      footer={<Button label={t('returns.request')} onPress={submit} />}
    />
  );
}
