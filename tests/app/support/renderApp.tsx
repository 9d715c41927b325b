import { createFakeAdapters, type FakeAdapters } from '@hanewa/dev/fakes/fakeAdapters';
import { AdaptersContext } from '@hanewa/mobile/contexts/AdaptersContext';
import { queryClient } from '@hanewa/mobile/services/queryClient';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import type { TestUser } from '../../support/builders';
import { stopApp } from './appProcess';
import { waitForPendingRequests } from './network';

interface RenderOptions {
  /** Starts signed in as this user. */
  user?: TestUser;
  /** The link that launches the app. */
  path?: string;
  adapters?: FakeAdapters;
}

const routeModules = getMockContext('packages/mobile/app');
// On a cold cache, compiling a route at its first render would use up the timeout of a `findBy`.
routeModules.keys().forEach((key) => routeModules(key));

/** Launches the app's native component tree, in English, against the test server. */
export async function renderApp({
  user,
  path = '/',
  adapters = createFakeAdapters(),
}: RenderOptions = {}) {
  if (user)
    await adapters.tokenStorage.write(JSON.stringify({ token: user.token, userId: user.id }));
  // expo-router's own `renderRouter` forces fake timers, under which real requests never finish.
  render(
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeModules} location={path} />
    </AdaptersContext>,
  );
  return adapters;
}

export function waitForIdleQueries() {
  return waitFor(async () => {
    // A response may mount a component that starts the next request.
    await waitForPendingRequests();
    await new Promise((resolve) => setTimeout(resolve));
    expect(queryClient.isFetching()).toBe(0);
  });
}

async function waitForSavedCache() {
  const updateTimes = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.dataUpdatedAt);
  await waitFor(async () => {
    const savedCache = JSON.parse((await AsyncStorage.getItem('hanewa.queryCache')) ?? 'null');
    expect(savedCache?.timestamp).toBeGreaterThanOrEqual(Math.max(0, ...updateTimes));
  });
}

/** Kills the app once its cache is on disk, and launches it again from its storage alone. */
export async function restartApp(options: Omit<RenderOptions, 'user'> = {}) {
  await waitForSavedCache();
  // Unlike a killed process, an unmounted tree may still write to storage.
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await stopApp();
  await AsyncStorage.multiSet(storedItems);
  return renderApp(options);
}

/** Waits for an enabled control and presses it. Of several, the last is the one in the top sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function fillField(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  fireEvent.changeText(fields.at(-1), text);
}
