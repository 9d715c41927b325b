import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  /** Must be false while the form is saving or saved, or the navigation after a save is held too. */
  enabled: boolean;
}

/** Asks before the back button, the back gesture or Android's back key leaves a changed form. */
export function DiscardGuard({ enabled }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      destructive
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
