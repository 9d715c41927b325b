import {
  BLACK,
  fillPath,
  GOLD,
  strokePath,
  traceCircle,
  traceStar,
  WHITE,
  type Shape,
} from './shapes';

/** `torso` lies under the neck and `collar` over it. The outfit also sets the background colour. */
export interface Outfit {
  background: string;
  torso: Shape[];
  collar: Shape[];
}

const TORSO = 'M17 100C17 83 31 77 50 77S83 83 83 100Z';
const SHOULDER_STRIPES = 'M28 84V100M72 84V100';
const V_NECK = 'M41.5 78L50 87L58.5 78';
const STAND_COLLAR = 'M39 73L50 80L61 73L63 81L50 89L37 81Z';

function createJersey(color: string, background: string, pattern: Shape[], trim = WHITE): Outfit {
  return {
    background,
    torso: [fillPath(TORSO, color), ...pattern],
    collar: [strokePath(V_NECK, trim, 3)],
  };
}

function createStripedJersey(color: string, background: string): Outfit {
  return createJersey(color, background, [strokePath(SHOULDER_STRIPES, WHITE, 3, 0.75)]);
}

function createPolo(color: string, trim: string, background: string): Outfit {
  return {
    background,
    torso: [fillPath(TORSO, color)],
    collar: [
      fillPath('M42 74L50 84L43 89L35.5 79ZM58 74L50 84L57 89L64.5 79Z', trim),
      fillPath(traceCircle(50, 89, 1.2) + traceCircle(50, 93.5, 1.2), trim),
    ],
  };
}

function createJacket(
  color: string,
  trim: string,
  background: string,
  badge: Shape[] = [],
): Outfit {
  return {
    background,
    torso: [
      fillPath(TORSO, color),
      strokePath('M37 81Q26 84 22 95M63 81Q74 84 78 95', trim, 2.4),
      ...badge,
    ],
    collar: [
      fillPath(STAND_COLLAR, color),
      fillPath(STAND_COLLAR, BLACK, 0.15),
      strokePath('M39 73.5L50 80.5L61 73.5M50 81V100', trim, 1.6),
    ],
  };
}

function traceBlossom(x: number, y: number): string {
  const petalOffsets = [
    [0, -2.2],
    [2.1, -0.7],
    [1.3, 1.8],
    [-1.3, 1.8],
    [-2.1, -0.7],
  ] as const;
  return petalOffsets
    .map(([offsetX, offsetY]) => traceCircle(x + offsetX, y + offsetY, 1.5))
    .join('');
}

export const OUTFITS: Record<string, Outfit> = {
  tealJersey: createStripedJersey('#0D9488', '#CCFBF1'),
  blueJersey: createStripedJersey('#2563EB', '#DBEAFE'),
  roseJersey: createStripedJersey('#F43F5E', '#FFE4E6'),
  amberJersey: createStripedJersey('#F59E0B', '#FEF3C7'),
  whitePolo: createPolo('#EAF0F7', '#0284C7', '#BAE6FD'),
  navyPolo: createPolo('#1E3A8A', WHITE, '#E0E7FF'),
  violetTee: {
    background: '#EDE9FE',
    torso: [fillPath(TORSO, '#8B5CF6'), strokePath('M24 91H76', WHITE, 3, 0.8)],
    collar: [
      fillPath('M41 78Q50 87 59 78V88H41Z', '#8B5CF6'),
      strokePath('M41.5 78Q50 87 58.5 78', '#5B21B6', 2.6),
    ],
  },
  greenTrackJacket: createJacket('#16A34A', WHITE, '#DCFCE7'),
  orangeHoodie: {
    background: '#FFEDD5',
    torso: [
      fillPath(TORSO, '#F97316'),
      fillPath('M31 78C30 70 40 68 50 68S70 70 69 78Z', '#C2410C'),
    ],
    collar: [
      fillPath(
        'M32 74C38 75 45 78 50 82C55 78 62 75 68 74C73 82 60 89 50 87C40 89 27 82 32 74Z',
        '#EA580C',
      ),
      strokePath('M45 86V93M55 86V93', WHITE, 1.6),
    ],
  },
  blackJersey: createJersey(
    '#1E293B',
    '#E2E8F0',
    [strokePath('M27 86L50 97L73 86', '#A3E635', 2.6)],
    '#A3E635',
  ),
  sakuraJersey: createJersey('#F472B6', '#FCE7F3', [
    fillPath(
      traceBlossom(33, 86) + traceBlossom(42, 93) + traceBlossom(65, 85) + traceBlossom(58, 93),
      WHITE,
      0.9,
    ),
  ]),
  lightningJersey: createJersey(
    '#4338CA',
    '#FEF9C3',
    [
      fillPath(
        'M37 79L28 89H33L30 98L41 86H36L40 78.5ZM63 79L72 89H67L70 98L59 86H64L60 78.5Z',
        '#FDE047',
      ),
    ],
    '#FDE047',
  ),
  happiCoat: {
    background: '#FEE2E2',
    torso: [
      fillPath(TORSO, '#DC2626'),
      strokePath(traceCircle(31, 88, 3) + traceCircle(69, 88, 3), WHITE, 1.6),
      fillPath('M42 78H58L55 100H45Z', WHITE),
    ],
    collar: [fillPath('M37 77.5L43 75.5L47 100H41ZM63 77.5L57 75.5L53 100H59Z', '#0F172A')],
  },
  championJacket: createJacket('#7F1D1D', GOLD, '#FDE68A', [fillPath(traceStar(62, 90, 4), GOLD)]),
};
