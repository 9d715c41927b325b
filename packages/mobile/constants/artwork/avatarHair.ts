import {
  BLACK,
  fillPath,
  strokePath,
  traceCircle,
  traceEllipse,
  WHITE,
  type Shape,
} from './shapes';

/** `back` lies behind the body. `front` lies over the face, and is the only layer that a cap hides. */
interface Hairstyle {
  back?: (color: string) => Shape[];
  front: (color: string) => Shape[];
}

const HAIR_TIE_COLOR = '#FB7185';
const SHINE = strokePath('M35 25Q40 20.5 47 20', WHITE, 2.4, 0.22);

const CENTER_PARTING = 'M25 49C21 26 35 17 50 17S79 26 75 49C70 42 58 37 50 28C42 37 30 42 25 49Z';
const STRAIGHT_FRINGE =
  'M25 48C22 26 35 16 50 16S78 26 75 48C73 44 72 41 71 38L58 39L56 33L53 39L29 38C28 41 26 44 25 48Z';
const SWEPT_FRINGE =
  'M25 48C21 25 35 15 50 15S79 25 75 48C72 42 70 37 68 32C58 39 42 36 37 30C32 35 28 41 25 48Z';

/** The shadow below the hairline keeps hair and skin apart when their colours are close. */
function paintFront(d: string): Hairstyle['front'] {
  return (color) => [
    { ...fillPath(d, BLACK, 0.14), transform: 'translate(0 1.4)' },
    fillPath(d, color),
    SHINE,
  ];
}

function paintBack(d: string): Hairstyle['front'] {
  return (color) => [fillPath(d, color), fillPath(d, BLACK, 0.1)];
}

export const HAIRSTYLES: Record<string, Hairstyle> = {
  short: {
    front: paintFront(
      'M25 47C21 24 35 15 50 15S79 24 75 47C73 41 71 37 68 33C60 38 44 38 34 32C30 36 27 41 25 47Z',
    ),
  },
  side: {
    front: paintFront(
      'M25 48C20 25 34 14 51 14C69 14 80 26 75 48C73 40 69 34 63 29C55 38 40 41 28 41Z',
    ),
  },
  spiky: {
    front: paintFront(
      'M25 47C22 36 23 29 27 24L25 17L34 19L38 10L46 16L54 8L59 16L69 13L69 21L77 22C78 30 78 38 75 47C73 41 71 38 68 34L61 38L57 32L49 38L44 32L37 37L33 33C29 37 27 41 25 47Z',
    ),
  },
  curly: {
    front: (color) => [
      fillPath(
        'M25 47C18 43 19 34 23 31C20 23 28 17 34 18C37 10 47 10 51 13C57 8 67 12 68 18C76 18 81 26 77 32C81 36 81 44 75 47C73 42 72 39 69 36C65 39 60 38 58 35C54 39 47 39 44 35C40 39 35 38 32 36C28 39 27 43 25 47Z',
        color,
      ),
      strokePath('M30 27q1-4 5-4M41 20q3-3 7-1M57 18q4-2 6 2M68 25q4 0 4 4', WHITE, 1.6, 0.22),
    ],
  },
  buzz: {
    front: (color) => [
      fillPath(
        'M25.5 46C24 27 35 19 50 19S76 27 74.5 46L71.5 45C71 40 69 37 68 32C58 29.5 42 29.5 32 32C31 37 29 40 28.5 45Z',
        color,
        0.9,
      ),
    ],
  },
  center: {
    front: paintFront(
      'M25 49C18 27 32 13 45 15Q48 15.5 50 17Q52 15.5 55 15C68 13 82 27 75 49L71 41C62 44 55 37 54 28Q50 26 46 28C45 37 38 44 29 41Z',
    ),
  },
  bob: {
    back: paintBack(
      'M20 50C18 25 33 13 50 13S82 25 80 50C80 60 81 66 76 70C70 73 30 73 24 70C19 66 20 60 20 50Z',
    ),
    front: paintFront(STRAIGHT_FRINGE),
  },
  long: {
    back: paintBack('M20 50C18 25 33 13 50 13S82 25 80 50C80 64 84 76 80 86H20C16 76 20 64 20 50Z'),
    front: paintFront('M24 52C20 26 35 15 50 15S80 26 76 52C70 44 58 38 52 27C46 38 32 44 24 52Z'),
  },
  ponytail: {
    back: (color) => [
      ...paintBack('M68 20C82 12 93 26 89 44C87 55 86 62 79 68C81 56 76 48 74 38Z')(color),
      fillPath(traceCircle(72, 23, 4.5), HAIR_TIE_COLOR),
    ],
    front: paintFront(SWEPT_FRINGE),
  },
  bun: {
    front: (color) => [
      ...paintBack(traceEllipse(50, 12, 11, 10))(color),
      fillPath(traceEllipse(50, 18, 8.5, 3.2), HAIR_TIE_COLOR),
      fillPath(CENTER_PARTING, color),
      strokePath('M35 27Q39 23 45 22', WHITE, 2.4, 0.22),
    ],
  },
  pixie: {
    back: paintBack(
      'M22 42C22 24 34 15 50 15S78 24 78 42C79 52 77 59 79 64C74 67 68 65 66 63H34C32 65 26 67 21 64C23 59 21 52 22 42Z',
    ),
    front: paintFront(
      'M28 56C17 34 28 14 50 14S83 34 72 56C72 48 70 43 66 39L65 42C56 41 45 36 40 29C38 35 34 39 31 41C29 45 28 50 28 56Z',
    ),
  },
  bald: {
    front: () => [strokePath('M36 30Q40 26 46 25.5', WHITE, 2.6, 0.45)],
  },
  twinTails: {
    back: (color) => [
      ...paintBack(
        'M30 25C17 18 8 31 11 47C13 58 13 66 21 73C19 62 25 52 26 40ZM70 25C83 18 92 31 89 47C87 58 87 66 79 73C81 62 75 52 74 40Z',
      )(color),
      fillPath(traceCircle(26, 28, 4.5) + traceCircle(74, 28, 4.5), HAIR_TIE_COLOR),
    ],
    front: paintFront(STRAIGHT_FRINGE),
  },
  braid: {
    back: paintBack('M22 46C20 25 34 15 50 15S80 25 78 46C79 56 78 63 72 68H34C25 64 22 56 22 46Z'),
    front: (color) => [
      fillPath(
        traceEllipse(72, 64, 6.5, 6) +
          traceEllipse(70, 72, 6.2, 5.6) +
          traceEllipse(68, 79.5, 5.4, 5) +
          'M66.5 84C71 87 69 92 63 95C61 91 62 86 66.5 84Z',
        color,
      ),
      strokePath('M68 66q4 4 8 1M66 74q4 4 8 1', WHITE, 1.2, 0.25),
      strokePath('M64 84.5L69 85.5', HAIR_TIE_COLOR, 3),
      ...paintFront(SWEPT_FRINGE)(color),
    ],
  },
  wavy: {
    back: paintBack(
      'M50 13C68 13 79 23 80 37C81 44 87 47 85 55C84 60 90 65 87 73C85 79 82 85 74 86H26C18 85 15 79 13 73C10 65 16 60 15 55C13 47 19 44 20 37C21 23 32 13 50 13Z',
    ),
    front: (color) => [
      ...paintFront(
        'M24 55C17 29 32 14 50 14S83 29 76 55C70 50 73 44 68 40C63 37 61 33 60 28C56 38 45 37 38 40C29 43 31 51 24 55Z',
      )(color),
      strokePath('M21 60q3 5-1 9t2 9M79 60q-3 5 1 9t-2 9', WHITE, 1.6, 0.22),
    ],
  },
  quiff: {
    front: (color) => [
      fillPath(
        'M25.5 47C24 36 26 29 31 25H69C74 29 76 36 74.5 47L71.5 45C71 39 69 35 66 31H34C31 35 29 39 28.5 45Z',
        color,
        0.72,
      ),
      fillPath(
        'M30 33C24 22 32 11 46 9C54 8 61 8 68 4C70 8 69 11 67 13C71 13 73 12 75 11C78 21 75 28 69 33C58 29 42 29 30 33Z',
        color,
      ),
      strokePath('M36 24C40 16 52 17 60 13M47 25C53 21 61 22 67 19', WHITE, 1.6, 0.22),
    ],
  },
};

/** The hair that shows below a cap, in place of any hairstyle's `front`. */
export const FRINGE_UNDER_CAP =
  'M25 49C24 42 24 37 26 32H74C76 37 76 42 75 49C72 45 70 42 69 38H31C30 42 28 45 25 49Z';
