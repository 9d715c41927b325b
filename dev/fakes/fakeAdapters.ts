import type { Adapters } from '@hanewa/mobile/contexts/AdaptersContext';

import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { SchematicMap } from './SchematicMap';
import { unencryptedTokenStorage } from './unencryptedTokenStorage';

export interface FakeAdapters extends Adapters {
  billing: FakeBilling;
  location: FakeLocation;
  push: FakePush;
  sharing: FakeSharing;
}

export function createFakeAdapters(): FakeAdapters {
  return {
    billing: createFakeBilling(),
    location: createFakeLocation(),
    MapView: SchematicMap,
    push: createFakePush(),
    sharing: createFakeSharing(),
    tokenStorage: unencryptedTokenStorage,
  };
}
