import { fillPath, strokePath, traceBox, transformShapes, WHITE, type Shape } from './shapes';

const FEATHER = 'M47.9 66L43 24C42.3 14 46 8 50 5C54 8 57.7 14 57 24L52.1 66Z';
const FEATHER_ANGLES = [-24, 24, -12, 12, 0];
const BAND = traceBox(35, 70.5, 30, 5.5, 2);
const CORK = 'M35.5 78.5H64.5V81.5A14.5 14.5 0 0 1 35.5 81.5Z';

const BRAND_COLOR = '#0F766E';
const RING_COLOR = '#5EEAD4';
const BAND_COLOR = '#FBBF24';

/** Draws an upright shuttlecock in a 100 × 100 box. Gaps separate its pieces, so one colour is enough. */
export function drawShuttle(color: string, bandColor = color, corkColor = color): Shape[] {
  return [
    ...FEATHER_ANGLES.flatMap((angle) =>
      transformShapes(`rotate(${angle} 50 96)`, [fillPath(FEATHER, color)]),
    ),
    fillPath(BAND, bandColor),
    fillPath(CORK, corkColor),
  ];
}

/** Draws the Hanewa mark, a shuttle (hane) in a ring (wa), in a 100 × 100 box without a background. */
function drawLogoMark(): Shape[] {
  return [
    strokePath('M40.7 15.2A36 36 0 1 0 84.8 59.3', RING_COLOR, 5.5),
    ...transformShapes(
      'translate(55 45) rotate(45) scale(0.66) translate(-50 -50)',
      drawShuttle(WHITE, BAND_COLOR),
    ),
  ];
}

export function drawLogo(): Shape[] {
  return [
    fillPath(traceBox(0, 0, 100, 100, 24), BRAND_COLOR),
    ...transformShapes('translate(7 7) scale(0.86)', drawLogoMark()),
  ];
}
