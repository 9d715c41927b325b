import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useMe } from '../../hooks/useMe';
import { OwnClubGate } from '../profile/OwnClubGate';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { StatisticsLock } from './StatisticsLock';

interface StatisticsGateProps {
  children: (club: Club) => ReactElement;
}

/** Shows the PRO lock instead of `children`, so that cached statistics go when PRO lapses. */
export function StatisticsGate({ children }: StatisticsGateProps): ReactElement {
  const { t } = useTranslation();
  const query = useMe();

  if (query.data?.isPro) return <OwnClubGate title={t('statistics.title')}>{children}</OwnClubGate>;
  return (
    <Screen title={t('statistics.title')}>
      <QueryState query={query}>{() => <StatisticsLock isFullScreen />}</QueryState>
    </Screen>
  );
}
