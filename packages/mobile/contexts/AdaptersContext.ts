import { createContext, useContext, type ComponentType } from 'react';

import type { Billing } from '../adapters/billing';
import type { LocationAdapter } from '../adapters/location';
import type { SessionMapProps } from '../adapters/map';
import type { Push } from '../adapters/push';
import type { Sharing } from '../adapters/sharing';
import type { TokenStorage } from '../adapters/tokenStorage';

/** The device services that an entry point hands to the app. */
export interface Adapters {
  billing: Billing;
  location: LocationAdapter;
  /** Null when the build cannot show a map. */
  MapView: ComponentType<SessionMapProps> | null;
  push: Push;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
