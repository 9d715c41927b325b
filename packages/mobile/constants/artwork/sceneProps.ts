import {
  fillPath,
  GOLD,
  outlinePath,
  strokePath,
  traceBox,
  traceCircle,
  traceEllipse,
  traceSparkle,
  transformShapes,
  type Shape,
} from './shapes';
import { drawShuttle } from './shuttle';

export interface ScenePalette {
  backdrop: string;
  shadow: string;
  paper: string;
  outline: string;
  muted: string;
  accent: string;
  deepAccent: string;
  softAccent: string;
  coral: string;
  violet: string;
}

export const LIGHT_SCENE_PALETTE: ScenePalette = {
  backdrop: '#DDF8F2',
  shadow: '#B5EBE0',
  paper: '#FFFFFF',
  outline: '#B9C6D6',
  muted: '#E2E8F0',
  accent: '#14B8A6',
  deepAccent: '#0F766E',
  softAccent: '#99F6E4',
  coral: '#FB7185',
  violet: '#8B5CF6',
};

export const DARK_SCENE_PALETTE: ScenePalette = {
  backdrop: '#123B42',
  shadow: '#0C2A33',
  paper: '#3B4A61',
  outline: '#64748B',
  muted: '#55657D',
  accent: '#2DD4BF',
  deepAccent: '#0D9488',
  softAccent: '#1B7F78',
  coral: '#FB7185',
  violet: '#A78BFA',
};

export function drawBackdrop(palette: ScenePalette): Shape[] {
  return [
    fillPath(
      'M22 84C18 44 52 10 100 10C146 10 182 36 180 80C178 122 146 144 100 144C56 144 25 122 22 84Z',
      palette.backdrop,
    ),
    fillPath(traceEllipse(100, 129, 54, 5), palette.shadow),
    fillPath(traceSparkle(24, 38, 7) + traceSparkle(182, 112, 5), GOLD),
    fillPath(
      traceCircle(14, 62, 2.5) + traceCircle(188, 92, 2) + traceCircle(40, 20, 2),
      palette.accent,
      0.6,
    ),
  ];
}

export function drawPaper(palette: ScenePalette, d: string): Shape {
  return outlinePath(d, palette.paper, palette.outline, 1.5);
}

/** Draws a shuttlecock of height `size`, centred on (`x`, `y`) and rotated by `angle` degrees. */
export function drawFlyingShuttle(
  palette: ScenePalette,
  x: number,
  y: number,
  size: number,
  angle: number,
): Shape[] {
  const shapes = drawShuttle('#FFFFFF', palette.deepAccent, '#FDE9C8').map((shape) => ({
    ...shape,
    stroke: '#8FA0B5',
    strokeWidth: 110 / size,
  }));
  return transformShapes(
    `translate(${x} ${y}) rotate(${angle}) scale(${size / 100}) translate(-50 -50)`,
    shapes,
  );
}

export function drawTrail(d: string, color: string): Shape {
  return { ...strokePath(d, color, 2), strokeDasharray: '1 6' };
}

/** Draws a racket whose head is centred on (`x`, `y`), rotated by `angle` degrees. */
export function drawRacket(
  palette: ScenePalette,
  x: number,
  y: number,
  angle: number,
  color: string,
): Shape[] {
  const head = traceEllipse(0, 0, 17, 22);
  return transformShapes(`translate(${x} ${y}) rotate(${angle})`, [
    fillPath(head, palette.paper),
    strokePath(
      'M-10-17V17M-3.5-21V21M3.5-21V21M10-17V17M-13-14H13M-16-7H16M-17 0H17M-16 7H16M-13 14H13',
      palette.outline,
      0.9,
    ),
    strokePath(`${head}M0 22V56`, color, 3),
    fillPath(traceBox(-3.5, 52, 7, 24, 3), color),
  ]);
}
