import {
  drawBackdrop,
  drawFlyingShuttle,
  drawPaper,
  drawRacket,
  drawTrail,
  type ScenePalette,
} from './sceneProps';
import {
  DARK_GOLD,
  fillPath,
  GOLD,
  outlinePath,
  strokePath,
  traceBox,
  traceCircle,
  traceEllipse,
  traceStar,
  transformShapes,
  WHITE,
  type Shape,
} from './shapes';

export const SCENE_WIDTH = 200;
export const SCENE_HEIGHT = 150;

function traceCalendarDays(): string {
  return [68, 86, 104]
    .flatMap((y) => [66, 84, 102, 120].map((x) => traceBox(x - 5, y - 5, 11, 10, 3)))
    .join('');
}

function drawCoin(x: number, y: number): Shape[] {
  return transformShapes(`translate(${x} ${y})`, [
    outlinePath(traceCircle(0, 0, 15), GOLD, DARK_GOLD),
    strokePath('M-5.5-7L0 0L5.5-7M0 0V8M-5 0.5H5M-5 4.5H5', '#92400E', 1.8),
  ]);
}

function drawPerson(x: number, y: number, shirt: string, skin: string, hair: string): Shape[] {
  return transformShapes(`translate(${x} ${y})`, [
    fillPath('M-19 36V33C-19 21-11 16 0 16S19 21 19 33V36Q19 38 17 38H-17Q-19 38-19 36Z', shirt),
    strokePath('M-5 18L0 24L5 18', WHITE, 2),
    fillPath(traceCircle(0, 2, 13), skin),
    fillPath('M-13.5 3C-16-17 16-17 13.5 3C11 0 9-3 8-5C2-1-6-2-9-4C-11-2-12 0-13.5 3Z', hair),
    fillPath(traceCircle(-4.5, 4, 1.4) + traceCircle(4.5, 4, 1.4), '#1E293B'),
    strokePath('M-2.5 8.5Q0 11 2.5 8.5', '#7F2A28', 1.2),
  ]);
}

const SCENES = {
  calendar: (palette) => [
    drawPaper(palette, traceBox(50, 32, 88, 90, 11)),
    outlinePath(
      'M50 54V43A11 11 0 0 1 61 32H127A11 11 0 0 1 138 43V54Z',
      palette.deepAccent,
      palette.deepAccent,
      1.5,
    ),
    strokePath('M72 26V39M116 26V39', palette.accent, 5),
    fillPath(traceCalendarDays(), palette.muted),
    fillPath(traceCircle(102.5, 86, 10), palette.accent),
    strokePath('M98 86L101.5 89.5L107.5 82.5', WHITE, 2.4),
    ...drawFlyingShuttle(palette, 148, 100, 54, 28),
  ],
  club: (palette) => [
    ...drawRacket(palette, 36, 62, -10, palette.coral),
    ...drawPerson(62, 88, palette.violet, '#FEE8D6', '#8A5232'),
    ...drawPerson(138, 88, '#F59E0B', '#D9A074', '#3F2A20'),
    ...transformShapes(
      'translate(100 80) scale(1.25)',
      drawPerson(0, 0, palette.deepAccent, '#FCD9BD', '#5B3A29'),
    ),
    drawTrail('M76 42Q100 16 128 30', palette.accent),
    ...drawFlyingShuttle(palette, 146, 42, 36, -50),
  ],
  court: (palette) => [
    outlinePath('M58 72H142L170 124H30Z', palette.deepAccent, palette.deepAccent, 6),
    strokePath(
      'M61 75H139L164 121H36ZM68 75L47 121M132 75L153 121M56 84H144M44 106H156M100 75V84M100 106V121',
      WHITE,
      1.2,
      0.8,
    ),
    fillPath('M46 62H154V80H46Z', palette.paper, 0.6),
    strokePath(
      'M46 68H154M46 74H154M46 80H154M58 62V80M70 62V80M82 62V80M94 62V80M106 62V80M118 62V80M130 62V80M142 62V80',
      palette.outline,
      0.8,
    ),
    strokePath('M46 62H154', WHITE, 3),
    strokePath('M46 60V96M154 60V96', GOLD, 3.5),
    drawTrail('M60 52Q80 14 112 26', palette.accent),
    ...drawFlyingShuttle(palette, 130, 36, 34, -55),
  ],
  ranking: (palette) => [
    fillPath(traceBox(42, 100, 40, 28, 5) + traceBox(118, 108, 40, 20, 5), palette.accent),
    fillPath(traceBox(79, 86, 42, 42, 5), palette.deepAccent),
    strokePath('M96 101L101 97V117', WHITE, 3.4),
    strokePath('M82 38H73C72 50 77 55 85 56M118 38H127C128 50 123 55 115 56', DARK_GOLD, 3.5),
    fillPath('M96 64H104V79H96Z' + traceBox(86, 77, 28, 9, 3), DARK_GOLD),
    fillPath('M81 30H119V47C119 60 111 68 100 68S81 60 81 47Z', GOLD),
    fillPath(traceStar(100, 47, 10), WHITE),
    ...drawFlyingShuttle(palette, 140, 92, 32, 14),
    strokePath('M56 62L52 56M146 44L151 39', palette.coral, 3.5),
    strokePath('M62 82L56 84M140 62L147 63M64 32L62 26', palette.violet, 3.5),
  ],
  fees: (palette) => [
    drawPaper(
      palette,
      'M58 32Q58 24 66 24H118Q126 24 126 32V124L117.5 118L109 124L100.5 118L92 124L83.5 118L75 124L66.5 118L58 124Z',
    ),
    strokePath('M72 41H100', palette.deepAccent, 5),
    strokePath('M88 61H113M88 79H113M88 97H106', palette.muted, 5),
    fillPath(
      traceCircle(75, 61, 6) + traceCircle(75, 79, 6) + traceCircle(75, 97, 6),
      palette.accent,
    ),
    strokePath('M72.3 61l2 2l3.5-4M72.3 79l2 2l3.5-4M72.3 97l2 2l3.5-4', WHITE, 1.6),
    ...drawCoin(148, 88),
    ...drawCoin(132, 112),
  ],
  search: (palette) => [
    drawPaper(palette, 'M38 52L76 42L116 52L154 42V114L116 124L76 114L38 124Z'),
    fillPath('M76 43L116 53V123L76 113Z', palette.softAccent, 0.55),
    strokePath('M44 88L70 80L100 96L148 78M60 54L66 110M132 54L128 114', palette.muted, 4),
    fillPath('M84 82C74 68 66 60 66 48A18 18 0 0 1 102 48C102 60 94 68 84 82Z', palette.coral),
    fillPath(traceCircle(84, 48, 7), WHITE),
    strokePath('M150 106L166 123', palette.deepAccent, 8),
    outlinePath(traceCircle(135, 90, 21), palette.paper, palette.deepAccent, 5),
    ...drawFlyingShuttle(palette, 135, 90, 27, 25),
  ],
  inbox: (palette) => [
    outlinePath('M52 70L100 42L148 70V116H52Z', palette.deepAccent, palette.deepAccent, 4),
    drawPaper(palette, traceBox(64, 36, 72, 70, 7)),
    ...drawFlyingShuttle(palette, 100, 62, 36, 20),
    outlinePath(
      'M52 72L100 100L148 72V118Q148 124 142 124H58Q52 124 52 118Z',
      palette.accent,
      palette.accent,
      4,
    ),
    strokePath('M56 120L86 96M144 120L114 96', palette.deepAccent, 1.5, 0.5),
    fillPath(traceCircle(142, 38, 14), GOLD),
    fillPath(
      'M134.5 42C137 39 135.5 30.5 142 30.5S147 39 149.5 42ZM139.5 43.5H144.5A2.5 2.5 0 0 1 139.5 43.5Z',
      WHITE,
    ),
  ],
  chart: (palette) => [
    drawPaper(palette, traceBox(42, 38, 112, 86, 11)),
    fillPath(
      traceBox(56, 96, 15, 17, 4) + traceBox(79, 84, 15, 29, 4) + traceBox(102, 90, 15, 23, 4),
      palette.softAccent,
    ),
    fillPath(traceBox(125, 70, 15, 43, 4), palette.accent),
    strokePath('M63 80L86 65L109 72L134 48', palette.violet, 3),
    outlinePath(
      traceCircle(63, 80, 3.5) + traceCircle(86, 65, 3.5) + traceCircle(109, 72, 3.5),
      palette.paper,
      palette.violet,
      2.4,
    ),
    ...drawFlyingShuttle(palette, 148, 35, 40, -133),
  ],
  offline: (palette) => [
    drawPaper(palette, 'M64 104A22 22 0 0 1 61 60A34 34 0 0 1 126 52A26 26 0 0 1 138 104Z'),
    strokePath('M77 68Q98 50 119 68M85 78Q98 67 111 78', palette.outline, 5),
    fillPath(traceCircle(98, 89, 4.5), palette.outline),
    strokePath('M80 52L117 93', palette.paper, 10),
    strokePath('M80 52L117 93', palette.coral, 4.5),
    ...drawFlyingShuttle(palette, 142, 114, 38, 72),
  ],
  error: (palette) => [
    fillPath('M40 62H160V100H40Z', palette.paper, 0.7),
    strokePath(
      'M40 72H160M40 81H160M40 91H160M40 100H160M52 62V100M64 62V100M76 62V100M88 62V100M100 62V100M112 62V100M124 62V100M136 62V100M148 62V100',
      palette.outline,
      1,
    ),
    drawPaper(palette, traceBox(40, 57, 120, 7, 2)),
    strokePath('M40 56V126M160 56V126', palette.deepAccent, 5),
    ...drawFlyingShuttle(palette, 88, 76, 54, -62),
    outlinePath('M134 22L152 53H116Z', GOLD, GOLD, 7),
    strokePath('M134 32V42M134 49V49.1', '#78350F', 4),
  ],
  lock: (palette) => [
    strokePath('M80 68V52A20 20 0 0 1 120 52V68', palette.outline, 9),
    fillPath(traceBox(62, 64, 76, 61, 14), palette.violet),
    fillPath(traceEllipse(76, 76, 6, 3.5), WHITE, 0.3),
    outlinePath('M85 105L82 86L92 93L100 81L108 93L118 86L115 105Z', GOLD, GOLD, 3),
    fillPath(traceStar(150, 52, 9) + traceStar(48, 88, 6), GOLD),
    ...drawFlyingShuttle(palette, 148, 110, 36, 32),
  ],
} satisfies Record<string, (palette: ScenePalette) => Shape[]>;

export type SceneName = keyof typeof SCENES;

export function drawScene(name: SceneName, palette: ScenePalette): Shape[] {
  return [...drawBackdrop(palette), ...SCENES[name](palette)];
}
