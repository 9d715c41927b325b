import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useRequestCode } from '../../hooks/useSignIn';
import { showFormError } from '../../utils/form';
import { EMAIL_RULES, normalizeEmail } from '../../utils/signInForm';
import { LegalLinks } from '../settings/LegalLinks';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SignInHero } from './SignInHero';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const requestCode = useRequestCode();
  const isKeyboardVisible = useKeyboardVisible();

  const submitEmail = form.handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    // The code step avoids the keyboard only if the keyboard opens after the step has mounted.
    Keyboard.dismiss();
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => showFormError(form, error),
    });
  });

  return (
    <Screen
      header={null}
      footer={
        <Button
          label={t('auth.email.submit')}
          icon="email"
          loading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      {!isKeyboardVisible && <SignInHero />}
      <FormTextField
        control={form.control}
        name="email"
        rules={EMAIL_RULES}
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
        style={styles.field}
      />
      <View style={styles.consent}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.email.consent')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.md },
  consent: { marginTop: spacing.sm, marginBottom: -spacing.lg },
});
