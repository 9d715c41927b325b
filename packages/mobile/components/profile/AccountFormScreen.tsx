import type { ReactElement } from 'react';

import { useMe, type Me } from '../../hooks/useMe';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';

interface AccountFormScreenProps {
  title: string;
  children: (me: Me) => ReactElement;
}

/** Mounts a form only once the account that supplies its initial values has loaded. */
export function AccountFormScreen({ title, children }: AccountFormScreenProps): ReactElement {
  const query = useMe();
  if (query.data) return children(query.data);

  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
