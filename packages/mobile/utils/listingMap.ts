import type { Coordinates } from '../adapters/location';
import type { MapRegion } from '../adapters/map';
import type { Schemas } from '../services/api/types';

/** Coordinates are rounded to about 1 km, so several clubs can share one location. */
export interface ListingLocation {
  id: string;
  coordinates: Coordinates;
  clubNames: string[];
}

const MIN_SPAN_DEGREES = 0.08;
const REGION_PADDING_FACTOR = 1.9;

export function getLocationId({ latitude, longitude }: Schemas['Listing']): string {
  return `${latitude},${longitude}`;
}

export function groupByLocation(listings: Schemas['Listing'][]): ListingLocation[] {
  const locations = new Map<string, ListingLocation>();
  for (const listing of listings) {
    const { latitude, longitude, clubName } = listing;
    if (latitude === null || longitude === null) continue;
    const id = getLocationId(listing);
    const clubNames = [...new Set([...(locations.get(id)?.clubNames ?? []), clubName])];
    locations.set(id, { id, coordinates: { latitude, longitude }, clubNames });
  }
  return [...locations.values()];
}

function fitAxis(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (max - min) * REGION_PADDING_FACTOR),
  };
}

/** Returns a region that shows all of `points`, with room for their pins. `points` must not be empty. */
export function fitRegion(points: Coordinates[]): MapRegion {
  const latitude = fitAxis(points.map((point) => point.latitude));
  const longitude = fitAxis(points.map((point) => point.longitude));
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}
