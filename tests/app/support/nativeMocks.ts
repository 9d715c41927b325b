globalThis.fetch = globalThis.nodeNetwork.fetch;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

jest.mock('@mdi/font/fonts/materialdesignicons-webfont.ttf', () => 'icon-font');

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('react-native-view-shot', () => ({
  ...jest.requireActual('react-native-view-shot'),
  captureRef: async () => 'file:///capture.png',
}));

// Nothing has a size in Jest, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(2000),
    measureFirstChildLayout: measureAs(2000),
    measureItemLayout: measureAs(56),
  };
});
