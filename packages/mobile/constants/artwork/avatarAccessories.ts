import {
  BLACK,
  DARK_GOLD,
  fillPath,
  GOLD,
  INK,
  outlinePath,
  strokePath,
  traceBox,
  traceCircle,
  traceEllipse,
  traceSparkle,
  traceStar,
  transformShapes,
  WHITE,
  type Shape,
} from './shapes';

/** An avatar wears at most one accessory per slot, so that no two of them overlap. */
export type AccessorySlot =
  'backdrop' | 'racket' | 'neck' | 'cheeks' | 'chin' | 'eyes' | 'fringe' | 'head';

interface Accessory {
  slot: AccessorySlot;
  draw: (hairColor: string) => Shape[];
}

const FRECKLE_CENTERS = [
  [32, 56],
  [35.5, 58.5],
  [38, 56],
  [68, 56],
  [64.5, 58.5],
  [62, 56],
] as const;

export const ACCESSORIES: Record<string, Accessory> = {
  roundGlasses: {
    slot: 'eyes',
    draw: () => [
      strokePath(
        `${traceCircle(40, 50, 7.5)}${traceCircle(60, 50, 7.5)}M47.5 49H52.5M32.5 49L27 47.5M67.5 49L73 47.5`,
        INK,
        1.8,
      ),
    ],
  },
  squareGlasses: {
    slot: 'eyes',
    draw: () => [
      strokePath(
        `${traceBox(31.5, 44, 16, 12, 3.5)}${traceBox(52.5, 44, 16, 12, 3.5)}M47.5 48H52.5M31.5 48L27 47M68.5 48L73 47`,
        '#9F1239',
        2,
      ),
    ],
  },
  sportsShades: {
    slot: 'eyes',
    draw: () => [
      outlinePath(
        'M27 45Q50 41 73 45C73 53 68 57 60 56C55 55.5 53 51.5 50 51.5S45 55.5 40 56C32 57 27 53 27 45Z',
        '#4F46E5',
        INK,
        1.6,
      ),
      strokePath('M34 52L39 46.5M39.5 52L42 49M58 51L62 46.5', '#A5F3FC', 1.6),
    ],
  },
  headband: {
    slot: 'head',
    draw: () => [
      fillPath('M24.5 34C36 24 64 24 75.5 34L76 41C64 31 36 31 24 41Z', WHITE),
      strokePath('M25.5 36.5C37 27.5 63 27.5 74.5 36.5', '#14B8A6', 1.4),
    ],
  },
  cap: {
    slot: 'head',
    draw: () => [
      fillPath(`M22 37C21 19 34 11 50 11S79 19 78 37Z${traceEllipse(50, 11, 3, 2)}`, '#0F766E'),
      fillPath('M36 34C36 22 42 14 50 14S64 22 64 34Z', WHITE),
      fillPath(traceStar(50, 23.5, 5), GOLD),
      fillPath('M19 39C26 28 74 28 81 39C79 43 72 38 50 38S21 43 19 39Z', '#134E4A'),
    ],
  },
  crown: {
    slot: 'head',
    draw: () => [
      outlinePath('M37 23L34 8L43 14L50 4L57 14L66 8L63 23Q50 20 37 23Z', GOLD, DARK_GOLD, 1.4),
      fillPath(traceCircle(50, 15.5, 2.2), '#E11D48'),
    ],
  },
  catEars: {
    slot: 'head',
    draw: (hairColor) => [
      outlinePath('M26 31L25 11L42 22ZM74 31L75 11L58 22Z', hairColor, hairColor, 3),
      fillPath('M28.5 26L28 15.5L37 21.5ZM71.5 26L72 15.5L63 21.5Z', '#FDA4AF'),
    ],
  },
  hairClip: {
    slot: 'fringe',
    draw: () => [
      strokePath('M64 37L73 41', '#FB7185', 2.6),
      outlinePath(traceStar(72, 40, 4.2), GOLD, GOLD, 1),
    ],
  },
  freckles: {
    slot: 'cheeks',
    draw: () => [
      fillPath(FRECKLE_CENTERS.map(([x, y]) => traceCircle(x, y, 0.9)).join(''), '#7C2D12', 0.6),
    ],
  },
  beard: {
    slot: 'chin',
    draw: (hairColor) => [
      fillPath(
        'M26 52C28 59 33 63 39 63C42 69 58 69 61 63C67 63 72 59 74 52C75 67 63 75 50 75S25 67 26 52ZM41 60C43 55.5 48 55.5 50 57C52 55.5 57 55.5 59 60C55 58.5 52 59.5 50 59C48 59.5 45 58.5 41 60Z',
        hairColor,
      ),
    ],
  },
  towel: {
    slot: 'neck',
    draw: () => [
      outlinePath(
        'M43 73C35 72 32 78 32 84L33 94H43C42 86 42 79 43 73ZM57 73C65 72 68 78 68 84L67 94H57C58 86 58 79 57 73Z',
        WHITE,
        '#CBD5E1',
        0.8,
      ),
      strokePath('M33.5 88H41.5M58.5 88H66.5', '#38BDF8', 2),
    ],
  },
  goldMedal: {
    slot: 'neck',
    draw: () => [
      strokePath('M40.5 77L50 88L59.5 77', '#DC2626', 3.6),
      outlinePath(traceCircle(50, 89, 5.6), GOLD, DARK_GOLD, 1.2),
      fillPath(traceStar(50, 89, 3.2), WHITE),
    ],
  },
  racket: {
    slot: 'racket',
    draw: () =>
      transformShapes('rotate(-17 16 58)', [
        fillPath(traceEllipse(16, 58, 8.5, 11), WHITE, 0.75),
        strokePath('M12 49V67M16 47V69M20 49V67M9 53H23M8 58H24M9 63H23', BLACK, 0.5, 0.3),
        strokePath(`${traceEllipse(16, 58, 8.5, 11)}M16 69V96`, '#E11D48', 1.8),
      ]),
  },
  sparkles: {
    slot: 'backdrop',
    draw: () => [
      fillPath(
        traceSparkle(13, 33, 7) + traceSparkle(87, 60, 7) + traceSparkle(80, 20, 5),
        '#F59E0B',
      ),
      fillPath(
        traceSparkle(22, 17, 4) + traceSparkle(92, 42, 4) + traceSparkle(8, 48, 3.5),
        '#A78BFA',
      ),
    ],
  },
};
