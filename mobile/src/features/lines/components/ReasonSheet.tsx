import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { note } from '@outlet-link/domain';

import { Button, Section, Sheet, TextField } from '@/components';
import { validateWith } from '@/data/formErrors';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks why. What was typed is still there if the sheet is closed and opened again. */
export function ReasonSheet({ confirmLabel, onConfirm, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { reason: '' },
    validate: validateWith(
      z.object({ reason: note.min(1, t('common.reasonNeeded')) }),
    ),
    async onSubmit({ reason }, { resetForm, setFieldError }) {
      try {
        await onConfirm(reason.trim());
        resetForm();
        sheet.onClose();
      } catch (error) {
        setFieldError('reason', (error as Error).message);
      }
    },
  });
  return (
    <Sheet {...sheet}>
      <Section>
        <TextField
          multiline
          autoFocus
          label={t('common.reason')}
          value={form.values.reason}
          onChangeText={form.handleChange('reason')}
          error={form.touched.reason && form.errors.reason}
        />
      </Section>
      <Button
        variant="danger"
        label={confirmLabel}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
