import { useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { credentials } from '@outlet-link/domain';

import { Button, Notice, Page, Section, Text, TextField } from '@/components';
import { validateWith } from '@/data/formErrors';
import { usePhone } from '@/data/hooks';
import { useAppState } from '@/state/store';

import { Welcome } from '../components/Welcome';
import { signInFailure } from '../signInFailure';

export function SignInScreen() {
  const { t } = useTranslation();
  const phone = usePhone();
  const expired = useAppState(state => state.session.expired);
  const passwordInput = useRef<TextInput>(null);
  const [failure, setFailure] = useState<string>();

  const form = useFormik({
    initialValues: { email: '', password: '' },
    validate: validateWith(credentials),
    async onSubmit(values) {
      setFailure(undefined);
      await phone
        .signIn(values)
        .catch((error: unknown) => setFailure(signInFailure(error, t)));
    },
  });
  const submit = () => !form.isSubmitting && void form.submitForm();

  return (
    <Page>
      <Welcome />
      {expired && !failure && (
        <Notice tone="warning" message={t('account.signIn.expired')} />
      )}
      <View role="form">
        <Section>
          <TextField
            label={t('account.email')}
            value={form.values.email}
            onChangeText={form.handleChange('email')}
            error={form.touched.email && form.errors.email}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() =>
              form.values.password ? submit() : passwordInput.current?.focus()
            }
          />
          <TextField
            ref={passwordInput}
            secure
            label={t('account.password')}
            value={form.values.password}
            onChangeText={form.handleChange('password')}
            error={form.touched.password && form.errors.password}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </Section>
      </View>
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button
        label={t('account.signIn.action')}
        busy={form.isSubmitting}
        onPress={submit}
      />
      <Text variant="caption" tone="muted" centered>
        {t('account.signIn.help')}
      </Text>
    </Page>
  );
}
