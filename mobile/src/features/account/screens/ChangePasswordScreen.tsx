import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { api, limits, passwordChange } from '@outlet-link/domain';

import { isRefusal } from '@/api/errors';
import {
  Button,
  notify,
  notifyFailure,
  Page,
  Section,
  TextField,
} from '@/components';
import { validateWith } from '@/data/formErrors';
import { useAccount } from '@/data/hooks';
import type { ScreenProps } from '@/routes';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { client } = useAccount();
  const newInput = useRef<TextInput>(null);

  const form = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: validateWith(passwordChange),
    async onSubmit(body, { setFieldError }) {
      try {
        await client.call(api.changePassword, { body });
        notify(t('account.changePassword.done'), { tone: 'success' });
        navigation.goBack();
      } catch (error) {
        if (isRefusal(error, 'wrong_password'))
          setFieldError('currentPassword', error.message);
        else if (isRefusal(error)) setFieldError('newPassword', error.message);
        else notifyFailure(error);
      }
    },
  });
  const submit = () => !form.isSubmitting && void form.submitForm();

  return (
    <Page
      title={t('account.changePassword.title')}
      footer={
        <Button
          label={t('account.changePassword.title')}
          busy={form.isSubmitting}
          onPress={submit}
        />
      }
    >
      <View role="form">
        <Section
          footer={t('account.changePassword.help', {
            count: limits.passwordMinimum,
          })}
        >
          <TextField
            secure
            label={t('account.changePassword.current')}
            value={form.values.currentPassword}
            onChangeText={form.handleChange('currentPassword')}
            error={form.touched.currentPassword && form.errors.currentPassword}
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => newInput.current?.focus()}
          />
          <TextField
            ref={newInput}
            secure
            label={t('account.changePassword.new')}
            value={form.values.newPassword}
            onChangeText={form.handleChange('newPassword')}
            error={form.touched.newPassword && form.errors.newPassword}
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </Section>
      </View>
    </Page>
  );
}
