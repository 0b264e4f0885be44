import { useTranslation } from 'react-i18next';

import { limits, writeOffReasons } from '@outlet-link/domain';

import {
  Button,
  notify,
  Page,
  PhotoCell,
  PhotoChoices,
  Picker,
  Row,
  Section,
  TextField,
} from '@/components';
import { useAccount, useData } from '@/data/hooks';
import { withChange } from '@/data/lineChanges';
import {
  discardHalfFilled,
  halfFilledWriteOff,
  type WriteOffForm,
} from '@/data/writeOffs';
import { DiscardButton, LineEditor } from '@/features/lines';
import { useNavigation } from '@/routes';

import { useWriteOffForm } from '../hooks/useWriteOffForm';

function Form({ kept }: { kept: WriteOffForm }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { form, photo, setPhoto } = useWriteOffForm(kept, () => {
    notify(t('writeOffs.form.saved'), { tone: 'success' });
    navigation.goBack();
  });
  const { values, errors } = form;
  const reasonError =
    form.submitCount > 0 &&
    !!errors.reason &&
    t('writeOffs.form.reasonMissing');

  return (
    <LineEditor
      title={t('writeOffs.new')}
      actions={
        (kept.fields || form.dirty || photo) && (
          <DiscardButton
            label={t('writeOffs.form.discard')}
            question={t('writeOffs.form.discardQuestion')}
            onDiscard={() => discardHalfFilled(account)}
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
      below={
        <>
          <Section>
            <Picker
              label={t('common.reason')}
              options={writeOffReasons.map(value => ({
                value,
                label: t(`common.reasons.${value}`),
              }))}
              value={values.reason}
              onChange={reason => form.setFieldValue('reason', reason)}
              error={reasonError}
            />
            <TextField
              label={t('writeOffs.form.note')}
              multiline
              maxLength={limits.noteCharacters}
              value={values.note}
              onChangeText={form.handleChange('note')}
              error={errors.note}
            />
          </Section>
          <Section
            title={t('writeOffs.form.photo')}
            footer={t('writeOffs.form.final')}
          >
            {photo ? (
              <>
                <PhotoCell photo={photo} />
                <Row
                  tone="danger"
                  label={t('writeOffs.form.removePhoto')}
                  onPress={() => setPhoto(null)}
                />
              </>
            ) : (
              <PhotoChoices onPhoto={setPhoto} />
            )}
          </Section>
        </>
      }
      footer={
        <Button
          label={t('writeOffs.form.save')}
          disabled={values.lines.length === 0}
          onPress={async () => {
            // Under a long list, the picker's own error is out of sight.
            if (!values.reason) {
              notify(t('writeOffs.form.reasonMissing'), { tone: 'warning' });
            }
            await form.submitForm();
          }}
        />
      }
    />
  );
}

export function NewWriteOffScreen() {
  const { t } = useTranslation();
  const query = useData(halfFilledWriteOff);
  if (query.data) return <Form kept={query.data} />;
  return (
    <Page title={t('writeOffs.new')} query={query}>
      {null}
    </Page>
  );
}
