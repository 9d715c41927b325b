import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { unavailableBilling } from './adapters/billing';
import { deviceLocation } from './adapters/location';
import { DeviceMap } from './adapters/map';
import { devicePush } from './adapters/push';
import { deviceSharing } from './adapters/sharing';
import { secureTokenStorage } from './adapters/tokenStorage';
import { AppRoot } from './AppRoot';
import type { Adapters } from './contexts/AdaptersContext';

const adapters: Adapters = {
  billing: unavailableBilling,
  location: deviceLocation,
  MapView: DeviceMap,
  push: devicePush,
  sharing: deviceSharing,
  tokenStorage: secureTokenStorage,
};

function App(): ReactElement {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
