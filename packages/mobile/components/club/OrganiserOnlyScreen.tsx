import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';

interface OrganiserOnlyScreenProps {
  title: string;
}

/** Replaces an organiser's screen that another role reached by a link, or after a role change. */
export function OrganiserOnlyScreen({ title }: OrganiserOnlyScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={title}>
      <EmptyState
        icon="admin"
        title={t('club.organiserOnly.title')}
        message={t('club.organiserOnly.message')}
        action={{ label: t('club.organiserOnly.action'), onPress: navigateBack }}
      />
    </Screen>
  );
}
