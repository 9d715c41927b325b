/** One SVG path with its paint. Every picture in the app is a back-to-front list of these. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const INK = '#1E293B';
export const GOLD = '#FBBF24';
export const DARK_GOLD = '#D97706';

export function fillPath(d: string, color: string, opacity?: number): Shape {
  return { d, fill: color, opacity };
}

export function strokePath(d: string, color: string, strokeWidth: number, opacity?: number): Shape {
  return { d, fill: 'none', stroke: color, strokeWidth, opacity };
}

export function outlinePath(d: string, fill: string, stroke: string, strokeWidth = 2): Shape {
  return { d, fill, stroke, strokeWidth };
}

/** Applies `transform` after the transform that each shape already has. */
export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

// The trace functions return path data, so that shapes of one colour can be concatenated into a
// single native view.

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}Z`
  );
}

export function traceSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return (
    `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
    `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
  );
}

/** Joins `pointCount` evenly spaced tips, alternating with notches at `innerRadius`. */
export function traceStar(
  x: number,
  y: number,
  radius: number,
  innerRadius = radius / 2,
  pointCount = 5,
): string {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 === 0 ? radius : innerRadius;
    return `${(x + distance * Math.sin(angle)).toFixed(2)} ${(y - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
