import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Shape } from '../../constants/artwork/shapes';

interface VectorArtProps {
  shapes: Shape[];
  width: number;
  height?: number;
  viewBox?: string;
}

/** Draws a decorative picture, which screen readers skip. */
export function VectorArt({
  shapes,
  width,
  height = width,
  viewBox = '0 0 100 100',
}: VectorArtProps): ReactElement {
  return (
    <Svg width={width} height={height} viewBox={viewBox} aria-hidden>
      {shapes.map((shape, index) => (
        <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
    </Svg>
  );
}
