import type { ComponentProps, ReactElement } from 'react';

import { useMe } from '../../hooks/useMe';
import { OwnClubGate } from '../profile/OwnClubGate';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { StatisticsLock } from './StatisticsLock';

/** Shows the PRO lock instead of `children`, so that cached statistics go when PRO lapses. */
export function StatisticsGate(props: ComponentProps<typeof OwnClubGate>): ReactElement {
  const query = useMe();

  if (query.data?.isPro) return <OwnClubGate {...props} />;
  return (
    <Screen title={props.title}>
      <QueryState query={query} skeleton={props.skeleton}>
        {() => <StatisticsLock isFullScreen />}
      </QueryState>
    </Screen>
  );
}
