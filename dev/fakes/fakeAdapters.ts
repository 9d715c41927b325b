import { unavailableBilling } from '@hanewa/mobile/adapters/billing';
import type { Adapters } from '@hanewa/mobile/contexts/AdaptersContext';

import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { SchematicMap } from './SchematicMap';
import { unencryptedTokenStorage } from './unencryptedTokenStorage';

export interface FakeAdapters extends Adapters {
  location: FakeLocation;
  push: FakePush;
  sharing: FakeSharing;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    billing: unavailableBilling,
    location: createFakeLocation(),
    MapView: SchematicMap,
    push: createFakePush(),
    sharing: createFakeSharing(),
    tokenStorage: unencryptedTokenStorage,
  };
}
