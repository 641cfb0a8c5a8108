import type { Random } from '../random';

export const WIDTH = 1080;
export const HEIGHT = 780;

export type Point = [x: number, y: number];

interface Light {
  zenith: string;
  horizon: string;
  sun: string;
  litSnow: string;
  shadedSnow: string;
  rock: string;
  haze: string;
  foliage: string;
  shadow: string;
}

export interface Canvas {
  random: Random;
  light: Light;
}

/** Midday, clear morning, dawn, late afternoon and dusk. */
// prettier-ignore
export const LIGHTS: Light[] = [
  { zenith: '#1459b8', horizon: '#bfe3f7', sun: '#ffffff', litSnow: '#ffffff', shadedSnow: '#8fb0dc', rock: '#46587a', haze: '#b3d2e8', foliage: '#4c9a45', shadow: '#0f2f2a' },
  { zenith: '#2a8fc9', horizon: '#f3f1d5', sun: '#fffbe6', litSnow: '#fffdf4', shadedSnow: '#93b9d6', rock: '#4b6577', haze: '#c6dfdc', foliage: '#63a84a', shadow: '#123528' },
  { zenith: '#3b4c9b', horizon: '#ffc9a3', sun: '#fff0d2', litSnow: '#ffe0c8', shadedSnow: '#8f8cc4', rock: '#4d4775', haze: '#dcb5b9', foliage: '#4b7f55', shadow: '#182338' },
  { zenith: '#3f87b3', horizon: '#ffdf9a', sun: '#fff6d6', litSnow: '#fff0c6', shadedSnow: '#93a2c2', rock: '#5b5568', haze: '#e9d3a8', foliage: '#7c9c3c', shadow: '#21301f' },
  { zenith: '#1f2a63', horizon: '#f79a72', sun: '#ffe1b0', litSnow: '#ffbd9b', shadedSnow: '#6f6fae', rock: '#3a3563', haze: '#b78aa3', foliage: '#3b6a55', shadow: '#111a30' },
];

/** The colour that is `ratio` of the way from `from` to `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function drawMany(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function toPathData(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
}

// Shapes avoid the `opacity` attribute, for which the renderer allocates a layer each.
export function drawShape(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}Z" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(pathData: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" stroke-opacity="${opacity}"/>`;
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  opacity = 1,
): string {
  return drawShape(`M${x} ${y}h${width}v${height}h${-width}`, fill, opacity);
}

export function drawEllipse(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function placeAt([x, y]: Point, scale: number, ...shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

/** A shape filled with evenly spaced colours from the height `top` to the height `bottom`. */
export function drawGradientShape(
  pathData: string,
  top: number,
  bottom: number,
  colors: string[],
): string {
  const id = `g${Math.round(top)}-${Math.round(bottom)}${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${top}" y2="${bottom}">${stops.join('')}</linearGradient>`;
  return gradient + drawShape(pathData, `url(#${id})`);
}

/** An ellipse that fades out towards its edge. */
export function drawGlow(
  centre: Point,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): string {
  const id = `glow${color.slice(1)}`;
  const gradient = `<radialGradient id="${id}"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
  return gradient + drawEllipse(centre, radiusX, radiusY, `url(#${id})`, opacity);
}

/** A natural-looking line by midpoint displacement. */
export function createJaggedLine(
  random: Random,
  from: Point,
  to: Point,
  roughness: number,
  depth = 5,
): Point[] {
  if (depth === 0) return [from, to];
  const offset = random.between(-roughness, roughness);
  const middle: Point = [
    (from[0] + to[0]) / 2 - (to[1] - from[1]) * offset,
    (from[1] + to[1]) / 2 + (to[0] - from[0]) * offset,
  ];
  const firstHalf = createJaggedLine(random, from, middle, roughness, depth - 1);
  return [...firstHalf, ...createJaggedLine(random, middle, to, roughness, depth - 1).slice(1)];
}
