import * as Location from 'expo-location';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationAdapter {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the permission if necessary. */
  requestPosition(): Promise<PositionResult>;
  /** Returns the system geocoder's name for the prefecture, or null if it has none. */
  findRegionName(coordinates: Coordinates): Promise<string | null>;
}

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout of its own, and may never get a fix inside a gym. */
function getFreshPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Android's settings dialog would reopen whenever the app returns to the foreground from it.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** On Android each request pauses the app, since it includes the precise permission that we block. */
async function ensurePermission(): Promise<boolean> {
  return (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationAdapter = {
  hasPermission,

  async requestPosition() {
    if (!(await ensurePermission())) return { status: 'denied' };
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getFreshPosition());
      return {
        status: 'located',
        coordinates: { latitude: coords.latitude, longitude: coords.longitude },
      };
    } catch {
      // expo-location rejects when location services are switched off.
      return { status: 'unavailable' };
    }
  },

  async findRegionName(coordinates) {
    try {
      const [address] = await Location.reverseGeocodeAsync(coordinates);
      return address?.region ?? null;
    } catch {
      // The system geocoder needs a network; without it the user picks the prefecture.
      return null;
    }
  },
};
