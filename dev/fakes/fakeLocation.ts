import type { LocationAdapter, PositionResult } from '@hanewa/mobile/adapters/location';

export interface FakeLocation extends LocationAdapter {
  /** Sets the answer to every later `requestPosition`. */
  setResult(result: PositionResult): void;
}

export const SHIBUYA_POSITION: PositionResult = {
  status: 'located',
  coordinates: { latitude: 35.658, longitude: 139.7016 },
};

/** Starts without the permission, as a new installation does. */
export function createFakeLocation(): FakeLocation {
  let result = SHIBUYA_POSITION;
  let hasPrompted = false;

  return {
    setResult(nextResult) {
      result = nextResult;
    },
    hasPermission: () => Promise.resolve(hasPrompted && result.status !== 'denied'),
    requestPosition() {
      hasPrompted = true;
      return Promise.resolve(result);
    },
    findRegionName: () => Promise.resolve('東京都'),
  };
}
