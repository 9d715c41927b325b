import {
  fillPath,
  strokePath,
  traceBox,
  traceCircle,
  type Shape,
} from '@hanewa/mobile/constants/artwork/shapes';

export const TERRAIN_SIZE = 400;

const LIGHT_COLORS = {
  land: '#EEF1EC',
  block: '#E4E8E3',
  park: '#CBE8C8',
  water: '#B4DCF2',
  street: '#FFFFFF',
  highway: '#FCE3A2',
  rail: '#9AA7B6',
};
const DARK_COLORS = {
  land: '#1B2638',
  block: '#212E43',
  park: '#1B3D38',
  water: '#12304F',
  street: '#33425A',
  highway: '#5B5340',
  rail: '#64748B',
};

const STREET_OFFSETS = Array.from({ length: 22 }, (_, index) => index * 26 - 80 + (index % 3) * 4);
const RAILWAY =
  'M168 120C210 96 250 130 250 180S228 272 190 268S146 226 148 190S146 134 168 120ZM0 176C60 184 100 192 148 190S220 196 250 180S340 150 400 156M190 268C176 310 150 350 140 400';

/** Draws an imaginary bayside city in a square of `TERRAIN_SIZE`. */
export function drawTerrain(isDark: boolean): Shape[] {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const streets = STREET_OFFSETS.map(
    (offset) => `M${offset} 0l60 400M0 ${offset + 40}l400-60`,
  ).join('');
  return [
    fillPath(`M0 0H${TERRAIN_SIZE}V${TERRAIN_SIZE}H0Z`, colors.land),
    fillPath('M110 110C170 60 280 80 300 170S250 310 180 300S60 170 110 110Z', colors.block),
    strokePath(streets, colors.street, 1.2),
    fillPath(
      `M20 70C40 40 90 44 96 76S60 124 34 112S10 88 20 70ZM40 240C60 222 96 230 98 252S62 282 46 272S30 250 40 240Z${traceBox(196, 150, 32, 24, 9)}${traceBox(158, 212, 18, 26, 7)}${traceBox(326, 70, 44, 30, 12)}`,
      colors.park,
    ),
    strokePath(
      'M0 290C50 286 80 316 130 312S210 340 262 344M250 0C246 50 290 70 292 120S318 190 312 250',
      colors.water,
      7,
    ),
    fillPath(
      'M400 226C370 220 350 240 326 238L300 246L304 262L280 268L272 300L284 312L254 336C250 364 226 380 222 400H400Z',
      colors.water,
    ),
    strokePath(
      'M0 120L120 150L200 200L400 110M110 0L170 130L200 200L120 400M200 200L0 250M200 200L300 0',
      colors.street,
      4,
    ),
    strokePath(
      'M400 204C340 196 290 220 262 256C230 320 120 320 92 230S130 60 210 64S340 120 350 200',
      colors.highway,
      4,
    ),
    { ...strokePath(RAILWAY, colors.rail, 1.4), strokeDasharray: '5 4' },
    fillPath(
      traceCircle(148, 190, 3) +
        traceCircle(250, 180, 3) +
        traceCircle(190, 268, 3) +
        traceCircle(168, 120, 3),
      colors.rail,
    ),
  ];
}
