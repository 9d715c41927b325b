import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AdaptersContext, type Adapters } from './contexts/AdaptersContext';

interface AppRootProps {
  adapters: Adapters;
}

const routeModules = require.context('./app');

export function AppRoot({ adapters }: AppRootProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeModules} />
    </AdaptersContext>
  );
}
