import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import type { Coordinates } from './location';

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label: string;
  color: string;
}

export interface SessionMapProps {
  region: MapRegion;
  markers: MapMarker[];
  /** The circle that was searched, or null for a search by prefecture. */
  searchArea: { center: Coordinates; radiusKm: number; color: string } | null;
  isDark: boolean;
  onMarkerPress: (markerId: string) => void;
}

const METERS_PER_KM = 1000;

function NativeMap({
  region,
  markers,
  searchArea,
  isDark,
  onMarkerPress,
}: SessionMapProps): ReactElement {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={searchArea !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {searchArea && (
        <Circle
          center={searchArea.center}
          radius={searchArea.radiusKm * METERS_PER_KM}
          strokeColor={searchArea.color}
        />
      )}
      {markers.map((marker) => (
        <Marker
          // Android does not repaint a pin whose colour changes.
          key={`${marker.id}-${marker.color}`}
          coordinate={marker.coordinates}
          pinColor={marker.color}
          accessibilityLabel={marker.label}
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
    </MapView>
  );
}

/** Null on Android without a Google Maps key, where react-native-maps would crash. */
export const DeviceMap: ComponentType<SessionMapProps> | null =
  Platform.OS === 'android' && !process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY ? null : NativeMap;
