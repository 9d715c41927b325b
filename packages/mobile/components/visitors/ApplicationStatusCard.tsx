import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecisionPolling, useWithdrawApplication } from '../../hooks/useApplications';
import type { Schemas } from '../../services/api/types';
import { showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { ApplicationStateBanner } from './ApplicationState';
import { ApplicationSteps } from './ApplicationSteps';

interface ApplicationStatusCardProps {
  sessionId: string;
  state: Schemas['ReplyState'];
  canWithdraw: boolean;
}

/** What a visitor sees in a session instead of the reply buttons. */
export function ApplicationStatusCard({
  sessionId,
  state,
  canWithdraw,
}: ApplicationStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawApplication = useWithdrawApplication(sessionId, () => {
    setIsConfirming(false);
    showToast(t('visitors.withdraw.done'));
    navigateBack();
  });
  useDecisionPolling(sessionId, state === 'pendingVisitor');

  return (
    <Column gap="sm">
      {state === 'pendingVisitor' ? <ApplicationSteps /> : <ApplicationStateBanner state={state} />}
      {state === 'rejected' && (
        <Button
          label={t('visitors.findOthers')}
          icon="search"
          variant="tinted"
          onPress={() => router.dismissTo('/find')}
        />
      )}
      {canWithdraw && state !== 'rejected' && (
        <Button
          label={t('visitors.withdraw.action')}
          variant="text"
          tone="danger"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('visitors.withdraw.title')}
        message={t('visitors.withdraw.message')}
        confirmLabel={t('visitors.withdraw.confirm')}
        cancelLabel={t('common.back')}
        destructive
        loading={withdrawApplication.isPending}
        onConfirm={() => withdrawApplication.mutate()}
      />
    </Column>
  );
}
