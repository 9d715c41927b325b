import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { SIGN_IN_CODE_RULES } from '../../utils/signInForm';
import { normalizeCode } from '../../utils/text';
import { showErrorToast, showToast } from '../../utils/toast';
import { translateError } from '../../utils/translateError';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const submitCode = form.handleSubmit(({ code }) => {
    verifyCode.mutate(
      { email, code: normalizeCode(code) },
      { onError: (error) => form.setError('code', { message: translateError(error) }) },
    );
  });

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        form.reset();
        restartCountdown();
        showToast(t('auth.code.resent'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button label={t('auth.code.submit')} loading={verifyCode.isPending} onPress={submitCode} />
      }
    >
      <Column gap="xl">
        <Column gap="sm">
          <IconTile icon="email" size={56} />
          <Text role="heading" variant="title">
            {t('auth.code.title')}
          </Text>
          <Text color="textSecondary">{t('auth.code.sentTo', { email })}</Text>
        </Column>
        <FormTextField
          control={form.control}
          name="code"
          rules={SIGN_IN_CODE_RULES}
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          variant="figureDisplay"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submitCode}
        />
        {remainingSeconds > 0 ? (
          <Text variant="label" color="textSecondary" align="center">
            {t('auth.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button
            label={t('auth.code.resend')}
            variant="text"
            size="small"
            icon="refresh"
            loading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </Column>
    </Screen>
  );
}
