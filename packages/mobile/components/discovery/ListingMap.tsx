import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../adapters/location';
import { radius } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { fitRegion, groupByLocation } from '../../utils/listingMap';
import { Banner } from '../ui/Banner';

interface ListingMapProps {
  result: Schemas['ListingSearchResult'];
  position: Coordinates | null;
  selectedLocationId: string | null;
  onSelectLocation: (locationId: string | null) => void;
}

export const MAP_HEIGHT = 200;

/** Renders nothing when the device has no map, or no listing has coordinates. */
export function ListingMap({
  result,
  position,
  selectedLocationId,
  onSelectLocation,
}: ListingMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { MapView } = useAdapters();
  const locations = groupByLocation(result.items);
  if (!MapView || locations.length === 0) return null;

  const points = locations.map((location) => location.coordinates);
  const region = fitRegion(position ? [...points, position] : points);
  const selectedLocation = locations.find((location) => location.id === selectedLocationId);

  return (
    <>
      <View style={[styles.map, { borderColor: colors.border }]}>
        <MapView
          // The map reads its region only when it mounts.
          key={JSON.stringify(region)}
          region={region}
          isDark={isDark}
          searchArea={
            position && {
              center: position,
              radiusKm: result.radiusKm,
              color: colors.primaryGraphic,
            }
          }
          markers={locations.map(({ id, coordinates, clubNames }) => ({
            id,
            coordinates,
            label: t('discovery.markerLabel', { names: clubNames.join(' / ') }),
            color: id === selectedLocationId ? colors.warningGraphic : colors.primaryGraphic,
          }))}
          onMarkerPress={(id) => onSelectLocation(id === selectedLocationId ? null : id)}
        />
      </View>
      {selectedLocation && (
        <Banner
          tone="warning"
          icon="venue"
          message={selectedLocation.clubNames.join(' / ')}
          action={{ label: t('discovery.showAllClubs'), onPress: () => onSelectLocation(null) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
