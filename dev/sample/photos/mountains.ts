import {
  createJaggedLine,
  drawEllipse,
  drawGlow,
  drawGradientShape,
  drawMany,
  drawShape,
  HEIGHT,
  mixColors,
  toPathData,
  WIDTH,
  type Canvas,
  type Point,
} from './canvas';

export function drawSky({ random, light }: Canvas): string {
  const sun: Point = [random.between(90, 300), random.between(130, 260)];
  const colors = [light.zenith, mixColors(light.zenith, light.horizon, 0.55), light.horizon];
  const clouds = drawMany(12, () =>
    drawGlow(
      [random.between(0, WIDTH), random.between(50, 330)],
      random.between(110, 280),
      random.between(10, 30),
      light.litSnow,
      0.5,
    ),
  );
  return (
    drawGradientShape(`M0 0H${WIDTH}V${HEIGHT}H0`, 0, 460, colors) +
    drawGlow(sun, 340, 300, light.sun, 0.7) +
    drawEllipse(sun, 30, 30, light.sun) +
    clouds
  );
}

/** A narrow face that runs down from `top`, leaning by `slant`. */
function drawGully(
  { random }: Canvas,
  top: Point,
  length: number,
  slant: number,
  fill: string,
  opacity: number,
): string {
  const tip: Point = [top[0] + slant * length, top[1] + length];
  const side: Point = [
    top[0] + (slant * 0.5 + random.between(0.12, 0.3)) * length,
    top[1] + length * 0.45,
  ];
  const edges = [
    [top, tip],
    [tip, side],
    [side, top],
  ] as const;
  return drawShape(
    toPathData(edges.flatMap(([from, to]) => createJaggedLine(random, from, to, 0.16, 3))),
    fill,
    opacity,
  );
}

function drawPeak(canvas: Canvas, apex: Point, baseY: number, hazeRatio: number): string {
  const { random, light } = canvas;
  const [x, y] = apex;
  const height = baseY - y;
  const tint = (color: string): string => mixColors(color, light.haze, hazeRatio);
  const left = createJaggedLine(random, apex, [x - height * random.between(1, 1.45), baseY], 0.14);
  const right = createJaggedLine(random, apex, [x + height * random.between(1, 1.45), baseY], 0.14);
  const spine = createJaggedLine(
    random,
    apex,
    [x + height * random.between(-0.1, 0.35), baseY],
    0.24,
  );
  const outline = toPathData([...left.toReversed(), ...right]);
  const clipId = `peak${Math.round(x)}-${Math.round(y)}`;

  const gullies = drawMany(14, () =>
    drawGully(
      canvas,
      random.pick(left),
      height * random.between(0.15, 0.45),
      random.between(-0.1, 0.3),
      tint(light.shadedSnow),
      0.7,
    ),
  );
  const ribs = drawMany(10, () =>
    drawGully(
      canvas,
      random.pick(right),
      height * random.between(0.15, 0.4),
      random.between(-0.5, -0.1),
      tint(light.litSnow),
      0.25,
    ),
  );
  const rocks = drawMany(60, () => {
    const depth = random.between(0.15, 0.85) * height;
    const side = random.between(-1, 1);
    return drawGully(
      canvas,
      [x + side * depth, y + depth],
      depth * random.between(0.06, 0.26),
      side * 0.6,
      tint(light.rock),
      0.55,
    );
  });
  return `<clipPath id="${clipId}">${drawShape(outline, '#000')}</clipPath><g clip-path="url(#${clipId})">${[
    drawGradientShape(
      outline,
      y,
      baseY,
      [light.litSnow, light.litSnow, light.shadedSnow].map(tint),
    ),
    gullies,
    drawGradientShape(
      toPathData([...spine.toReversed(), ...right]),
      y,
      baseY,
      [light.shadedSnow, light.rock].map(tint),
    ),
    ribs,
    rocks,
    drawGradientShape(outline, y + height * 0.5, baseY, [`${light.haze}00`, light.haze]),
  ].join('')}</g>`;
}

/** Snow peaks that stand on the height `baseY`, the tallest of them `height` high. */
export function drawRange(canvas: Canvas, baseY: number, height: number): string {
  const { random, light } = canvas;
  const mainX = random.between(430, 720);
  const drawAt = (x: number, heightRatio: number, hazeRatio: number): string =>
    drawPeak(canvas, [x, baseY - height * heightRatio], baseY, hazeRatio);
  return [
    drawMany(6, (index) =>
      drawAt(index * 216 + random.between(-50, 50), random.between(0.45, 0.66), 0.4),
    ),
    drawAt(mainX + random.between(200, 340), random.between(0.7, 0.85), 0.12),
    drawAt(mainX, 1, 0),
    drawAt(mainX - random.between(260, 400), random.between(0.52, 0.7), 0),
    drawShape(`M0 ${baseY - 1}H${WIDTH}V${HEIGHT}H0`, light.haze),
  ].join('');
}
