import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Illustration } from '../components/ui/Illustration';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        illustration={<Illustration name="search" />}
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{ label: t('shell.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
