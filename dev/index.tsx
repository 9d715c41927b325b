import '@expo/metro-runtime';

import { AppRoot } from '@hanewa/mobile/AppRoot';
import { useAuthStore } from '@hanewa/mobile/store/authStore';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFakeAdapters } from './fakes/fakeAdapters';
import { previewSharing } from './fakes/previewSharing';
import { startPushRelay } from './fakes/pushRelay';
import { DevMenu } from './menu/DevMenu';

const fakeAdapters = createFakeAdapters();
const adapters = { ...fakeAdapters, sharing: previewSharing };
startPushRelay(fakeAdapters.push);

// Each test login has its own store account.
useAuthStore.subscribe(({ credentials }) => {
  if (!credentials) fakeAdapters.billing.reset();
});

function DevApp(): ReactElement {
  return (
    <View style={styles.root}>
      <AppRoot adapters={adapters} />
      <DevMenu adapters={fakeAdapters} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

registerRootComponent(DevApp);
