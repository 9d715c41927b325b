import type { Coordinates } from '@hanewa/mobile/adapters/location';
import type { SessionMapProps } from '@hanewa/mobile/adapters/map';
import { VectorArt } from '@hanewa/mobile/components/ui/VectorArt';
import {
  fillPath,
  outlinePath,
  strokePath,
  traceCircle,
  transformShapes,
  WHITE,
} from '@hanewa/mobile/constants/artwork/shapes';
import { drawShuttle } from '@hanewa/mobile/constants/artwork/shuttle';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { drawTerrain, TERRAIN_SIZE } from './schematicTerrain';

const KM_PER_LATITUDE_DEGREE = 111.2;
const PIN_SIZE = 44;
const PIN = 'M22 42C15 33 7 27 7 17A15 15 0 0 1 37 17C37 27 29 33 22 42Z';
const PIN_EMBLEM = transformShapes('translate(12 7.5) scale(0.2)', drawShuttle(WHITE));
const POSITION_COLOR = '#2563EB';

/** Plots the markers at their true relative positions, over terrain that is only decoration. */
export function SchematicMap({
  region,
  markers,
  searchArea,
  isDark,
  onMarkerPress,
}: SessionMapProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  const projectCoordinates = ({ latitude, longitude }: Coordinates): { x: number; y: number } => ({
    x: width / 2 + (longitude - region.longitude) * longitudeScale * pointsPerDegree,
    y: height / 2 - (latitude - region.latitude) * pointsPerDegree,
  });

  const terrainSide = Math.max(width, height);
  const shapes = transformShapes(
    `translate(${(width - terrainSide) / 2} ${(height - terrainSide) / 2}) scale(${terrainSide / TERRAIN_SIZE})`,
    drawTerrain(isDark),
  );
  if (searchArea) {
    const { x, y } = projectCoordinates(searchArea.center);
    const radius = (searchArea.radiusKm / KM_PER_LATITUDE_DEGREE) * pointsPerDegree;
    shapes.push(
      strokePath(traceCircle(x, y, radius), searchArea.color, 1.5, 0.6),
      fillPath(traceCircle(x, y, 18), POSITION_COLOR, 0.18),
      outlinePath(traceCircle(x, y, 7), POSITION_COLOR, WHITE, 2.5),
    );
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <VectorArt shapes={shapes} width={width} height={height} viewBox={`0 0 ${width} ${height}`} />
      {markers.map((marker) => {
        const { x, y } = projectCoordinates(marker.coordinates);
        return (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
            onPress={() => onMarkerPress(marker.id)}
          >
            <VectorArt
              shapes={[outlinePath(PIN, marker.color, WHITE), ...PIN_EMBLEM]}
              width={PIN_SIZE}
              viewBox={`0 0 ${PIN_SIZE} ${PIN_SIZE}`}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
});
