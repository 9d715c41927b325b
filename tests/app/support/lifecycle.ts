import '../../support/apiClient';

import { useLanguageStore } from '@hanewa/mobile/store/languageStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { stopApp } from './appProcess';
import { installNetwork } from './network';

configure({ asyncUtilTimeout: 30_000 });

// React Native's Jest setup reports a font scale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

beforeEach(() => {
  // Real responses and socket events update the tree at moments that no `act` call can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installNetwork();
});

afterEach(async () => {
  await stopApp();
  useLanguageStore.setState({ preference: 'system' });
  await AsyncStorage.clear();
});
