import {
  createJaggedLine,
  drawBox,
  drawEllipse,
  drawGradientShape,
  drawLine,
  drawMany,
  drawShape,
  HEIGHT,
  mixColors,
  placeAt,
  toPathData,
  WIDTH,
  type Canvas,
  type Point,
} from './canvas';

const CLOSE_ALONG_BOTTOM = `V${HEIGHT}H0`;

/** `nearness` runs from 0, lost in the haze, to 1, the shaded foreground. */
export function getLandColor(
  { light }: Canvas,
  nearness: number,
  baseColor = light.foliage,
): string {
  return nearness < 0.6
    ? mixColors(mixColors(light.haze, light.rock, 0.4), baseColor, nearness / 0.6)
    : mixColors(baseColor, light.shadow, (nearness - 0.6) / 0.45);
}

export function drawPine(base: Point, scale: number, color: string): string {
  return placeAt(
    base,
    scale,
    drawShape(
      'M0-100 11-74 5-75 19-48 10-50 26-22 15-25 32 2 3-2V12H-3V-2L-32 2-15-25-26-22-10-50-19-48-5-75-11-74',
      color,
    ),
  );
}

interface HillOptions {
  nearness: number;
  pineScale?: number;
  baseColor?: string;
}

export function drawHill(
  canvas: Canvas,
  leftY: number,
  rightY: number,
  { nearness, pineScale, baseColor }: HillOptions,
): string {
  const { random, light } = canvas;
  const color = getLandColor(canvas, nearness, baseColor);
  const crest = createJaggedLine(random, [0, leftY], [WIDTH / 2, (leftY + rightY) / 2], 0.07);
  crest.push(...createJaggedLine(random, [WIDTH / 2, (leftY + rightY) / 2], [WIDTH, rightY], 0.07));
  const top = Math.min(leftY, rightY);
  const footColor = mixColors(color, nearness < 0.6 ? light.haze : light.shadow, 0.45);
  const pines = drawMany(pineScale ? 90 : 0, () => {
    const [x, y] = random.pick(crest);
    return drawPine(
      [x + random.between(-8, 8), y + random.between(2, 36)],
      (pineScale ?? 0) * random.between(0.6, 1.2),
      mixColors(color, light.shadow, random.between(0.1, 0.35)),
    );
  });
  return (
    drawGradientShape(toPathData(crest) + CLOSE_ALONG_BOTTOM, top, top + 240, [color, footColor]) +
    pines
  );
}

/** Level ground with tufts and flowers, for buildings and walkers to stand on. */
export function drawGround(canvas: Canvas, y: number, baseColor = canvas.light.foliage): string {
  const { random, light } = canvas;
  const ground = drawGradientShape(
    `M0 ${y + 14}Q540 ${y - 44} ${WIDTH} ${y + 6}${CLOSE_ALONG_BOTTOM}`,
    y - 20,
    HEIGHT,
    [getLandColor(canvas, 0.66, baseColor), getLandColor(canvas, 0.92, baseColor)],
  );
  const tufts = drawMany(90, () => {
    const base: Point = [random.between(0, WIDTH), random.between(y + 18, HEIGHT)];
    const flower = drawEllipse(
      [0, -17],
      3,
      3,
      random.pick([light.litSnow, '#e8505b', '#f7c948']),
      random.pick([0, 0, 0.9]),
    );
    return placeAt(
      base,
      random.between(0.5, 1.2),
      drawLine('M-7-11 0 0V-16M0 0 8-12', light.shadow, 2, 0.35),
      flower,
    );
  });
  return ground + tufts;
}

export function drawTerraces({ random, light }: Canvas, topY: number): string {
  const phase = random.between(0, 6);
  return drawMany(15, (step) => {
    const y = topY + step * (11 + step * 0.9);
    const contour = Array.from({ length: 55 }, (_, index): Point => {
      const x = index * 20;
      return [
        x,
        y +
          Math.sin(x / 210 + phase + step * 0.13) * (26 + step * 2) +
          Math.sin(x / 67 + step * 0.4) * 7,
      ];
    });
    const crop = mixColors(
      light.foliage,
      random.pick(['#d9d45a', '#a6d35b', '#e9c24f', light.foliage]),
      0.55,
    );
    const field = toPathData(contour) + CLOSE_ALONG_BOTTOM;
    const wall = drawShape(field, mixColors(light.foliage, light.shadow, 0.35 + step * 0.02));
    return (
      wall +
      placeAt(
        [0, 4 + step * 0.8],
        1,
        drawShape(field, mixColors(crop, light.haze, 0.3 - step * 0.02)),
      )
    );
  });
}

/** Draws `backdrop` and its reflection in water that begins at `shoreY`. */
export function drawWithLake(
  { random, light }: Canvas,
  shoreY: number,
  backdrop: string[],
): string {
  const water = `M0 ${shoreY}H${WIDTH}${CLOSE_ALONG_BOTTOM}`;
  const deepColor = mixColors('#0a7f98', light.zenith, 0.35);
  const ripples = drawMany(70, () =>
    drawLine(
      `M${random.between(-40, WIDTH)} ${random.between(shoreY + 4, HEIGHT)}h${random.between(20, 130)}`,
      light.litSnow,
      1.5,
      0.22,
    ),
  );
  return `<g id="backdrop">${backdrop.join('')}</g><clipPath id="water">${drawShape(water, '#000')}</clipPath>
    <g clip-path="url(#water)"><use href="#backdrop" transform="translate(0 ${shoreY * 1.7}) scale(1 -0.7)"/></g>
    ${drawGradientShape(water, shoreY, HEIGHT, [`${deepColor}55`, `${deepColor}dd`])}${ripples}`;
}

export function drawRiver({ random, light }: Canvas, topY: number): string {
  const river = `M500 ${topY}C380 ${topY + 70} 520 ${topY + 110} 60 ${HEIGHT}H1040C760 ${topY + 130} 540 ${topY + 80} 580 ${topY}`;
  const foam = drawMany(130, () =>
    drawLine(
      `M${random.between(100, 980)} ${random.between(topY, HEIGHT)}q12 -7 24 0t${random.between(12, 30)} 0`,
      '#ffffff',
      random.between(1, 4),
      0.6,
    ),
  );
  return `${drawLine(river, mixColors('#cfc5ae', light.rock, 0.3), 22)}${drawGradientShape(river, topY, HEIGHT, [light.haze, '#35b3bd', '#0c7188'])}
    <clipPath id="river">${drawShape(river, '#000')}</clipPath><g clip-path="url(#river)">${foam}</g>`;
}

export function drawBroadleafTree(
  canvas: Canvas,
  base: Point,
  scale: number,
  nearness: number,
  blossomColor?: string,
): string {
  const { random, light } = canvas;
  const color = getLandColor(canvas, nearness);
  const trunk = drawLine(
    'M0 0Q6-60-2-130M2-60-34-120M3-76 36-128',
    mixColors(color, light.shadow, 0.6),
    8,
  );
  const drawCrown = (count: number, radius: number, getColor: (y: number) => string): string =>
    drawMany(count, () => {
      const [angle, distance] = [random.between(0, 2 * Math.PI), Math.sqrt(random.between(0, 1))];
      const y = Math.sin(angle) * distance;
      return drawEllipse(
        [Math.cos(angle) * distance * 72, -145 + y * 46],
        radius,
        radius * 0.72,
        getColor(y),
      );
    });
  const leaves = drawCrown(70, 17, (y) =>
    mixColors(color, y < 0 ? light.sun : light.shadow, Math.abs(y) * 0.28),
  );
  return placeAt(
    base,
    scale,
    trunk,
    leaves,
    blossomColor ? drawCrown(60, 4.5, () => blossomColor) : '',
  );
}

export function drawTreeLine(canvas: Canvas, y: number, scale: number, nearness: number): string {
  const { random } = canvas;
  const trees = drawMany(Math.ceil(13 / scale), (index) =>
    drawBroadleafTree(
      canvas,
      [index * 90 * scale + random.between(-20, 20), y + 40 * scale],
      scale * random.between(0.75, 1.2),
      nearness,
    ),
  );
  return trees + drawBox(0, y, WIDTH, HEIGHT, getLandColor(canvas, nearness));
}

/** Eroded, fluted cliffs of the dry country north of the main range. */
export function drawCliffs({ random, light }: Canvas, topY: number, color: string): string {
  return drawMany(44, (index) => {
    const x = index * 26 - 30;
    const y = topY + Math.sin(index / 5 + topY) * 44 + random.between(-12, 12);
    const column = drawGradientShape(
      `M${x - 22} ${HEIGHT} ${x} ${y + 14} ${x + 12} ${y} ${x + 32} ${y + 8} ${x + 56} ${HEIGHT}`,
      topY - 40,
      topY + 240,
      [color, mixColors(color, '#f0cf9a', 0.45), color, mixColors(color, light.haze, 0.6)],
    );
    return (
      column +
      drawShape(
        `M${x + 14} ${y + 4} ${x + 32} ${y + 8} ${x + 24} ${y + random.between(90, 220)}`,
        light.shadow,
        0.25,
      )
    );
  });
}
