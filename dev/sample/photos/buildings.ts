import {
  drawBox,
  drawEllipse,
  drawGlow,
  drawLine,
  drawMany,
  drawShape,
  mixColors,
  placeAt,
  type Canvas,
  type Point,
} from './canvas';

const GOLD = '#f0b93a';
const TIMBER = '#3d2419';
const BRICK = '#a5492f';
const LAMPLIGHT = '#ffd98a';

function drawWindow(x: number, y: number): string {
  return (
    drawGlow([x + 14, y + 17], 40, 40, LAMPLIGHT, 0.3) +
    drawBox(x - 4, y - 4, 36, 42, TIMBER) +
    drawBox(x, y, 28, 34, LAMPLIGHT) +
    drawLine(`M${x + 14} ${y}v34M${x} ${y + 14}h28M${x - 8} ${y - 5}h44`, TIMBER, 3)
  );
}

export function drawHouse(
  { random, light }: Canvas,
  base: Point,
  scale: number,
  floorCount: number,
  bayCount: number,
): string {
  const wall = mixColors(random.pick(['#f4ead6', '#d98a4e', '#b9ad9c', BRICK]), light.haze, 0.12);
  const roof = mixColors(
    random.pick(['#2a6bb0', '#b23b30', '#2f7d5a', '#4c4a55']),
    light.shadow,
    0.15,
  );
  const [width, height] = [bayCount * 58 + 24, floorCount * 68];
  const left = -width / 2;
  const masonry = drawMany(bayCount * floorCount * 9, () =>
    drawBox(left + random.between(0, width - 18), -random.between(8, height), 18, 6, TIMBER, 0.1),
  );
  const floors = drawMany(floorCount, (floor) => {
    const windows = drawMany(bayCount, (bay) => drawWindow(left + 27 + bay * 58, -floor * 68 - 54));
    const railing =
      drawLine(`M${left - 6} ${-floor * 68}h${width + 12}m0-14h${-width - 12}`, TIMBER, 4) +
      drawMany(Math.floor(width / 12) + 2, (post) =>
        drawBox(left - 6 + post * 12, -floor * 68 - 14, 2, 14, TIMBER),
      );
    return windows + (floor > 0 ? railing : drawBox(left + 80, -60, 38, 60, TIMBER));
  });
  return placeAt(
    base,
    scale,
    drawEllipse([40, 2], width * 0.72, 14, light.shadow, 0.35),
    drawShape(`M${-left} 0l56-8V${-height}l-28-48-28 48`, mixColors(wall, light.shadow, 0.45)),
    drawBox(left, -height, width, height, wall),
    masonry,
    floors,
    drawBox(left, -height, width, 12, light.shadow, 0.3),
    drawShape(`M${left - 20} ${4 - height}l46-58H${30 - left}l-22 58`, roof),
    drawLine(`M${30 - left} ${-52 - height}l36 56`, mixColors(roof, light.shadow, 0.4), 7),
    drawMany(Math.floor(width / 16), (rib) =>
      drawLine(`M${left + 34 + rib * 16} ${-52 - height}l-36 54`, light.litSnow, 1, 0.2),
    ),
  );
}

export function drawPagoda(
  { light }: Canvas,
  base: Point,
  scale: number,
  tierCount: number,
): string {
  const plinth = drawMany(
    4,
    (step) =>
      drawBox(
        -190 + step * 22,
        -18 * (step + 1),
        380 - step * 44,
        18,
        mixColors(BRICK, light.shadow, 0.3 - step * 0.06),
      ) + drawBox(-192 + step * 22, -18 * (step + 1), 384 - step * 44, 3, '#d9c4a5'),
  );
  const tiers = drawMany(tierCount, (tier) => {
    const [half, y] = [86 - (tier * 58) / tierCount, -72 - tier * 84];
    const eave = half * 1.95;
    return [
      drawBox(-half, y - 84, half * 2, 84, BRICK),
      drawBox(half * 0.4, y - 84, half * 0.6, 84, light.shadow, 0.3),
      drawMany(3, (index) =>
        drawBox(
          half * (index * 0.56 - 0.72),
          y - 34,
          half * 0.32,
          30,
          index === 1 ? LAMPLIGHT : TIMBER,
        ),
      ),
      drawLine(
        `M${-half} ${y - 10} ${-eave * 0.8} ${y - 46}M${half} ${y - 10} ${eave * 0.8} ${y - 46}`,
        TIMBER,
        5,
      ),
      drawShape(
        `M${-eave} ${y - 50}Q${-half} ${y - 62} ${-half * 0.6} ${y - 92}H${half * 0.6}Q${half} ${y - 62} ${eave} ${y - 50}l-10 8H${10 - eave}`,
        tier === tierCount - 1 ? GOLD : '#5b3026',
      ),
      drawLine(`M${12 - eave} ${y - 41}H${eave - 12}`, '#d1302b', 6),
    ].join('');
  });
  const finial = drawShape(`M-18 ${-78 - tierCount * 84}q2-20 12-24l6-38 6 38q10 4 12 24`, GOLD);
  return placeAt(base, scale, plinth, drawShape('M-34 0-22-72H22L34 0', '#d9c4a5'), tiers, finial);
}

export function drawStupa({ light }: Canvas, base: Point, scale: number): string {
  const plaster = mixColors('#ffffff', light.litSnow, 0.6);
  return placeAt(
    base,
    scale,
    drawShape('M-190-66C-190-240 190-240 190-66', plaster),
    drawShape('M30-195C130-186 190-140 190-66H96C110-120 84-170 30-195', light.shadedSnow, 0.55),
    drawLine('M-150-140q38 46 75-8 38 52 75 0 38 52 75 0 38 54 75 8', GOLD, 4, 0.8),
    drawMany(3, (step) =>
      drawBox(
        -280 + step * 34,
        -24 * (step + 1),
        560 - step * 68,
        24,
        mixColors(plaster, light.shadedSnow, 0.45 - step * 0.13),
      ),
    ),
    drawBox(-44, -250, 88, 58, GOLD),
    drawShape('M-34-220q13-13 27 0-13 7-27 0M7-220q13-13 27 0-13 7-27 0', '#ffffff'),
    drawLine('M-34-230q13-10 27-1M7-231q13-9 27 1M-20-222v1M20-222v1M0-212q7 5 0 12', '#1c2c5b', 4),
    drawMany(13, (ring) =>
      drawBox(
        -40 + ring * 2.5,
        -266 - ring * 9,
        80 - ring * 5,
        9,
        mixColors(GOLD, TIMBER, ring % 2 ? 0.3 : 0),
      ),
    ),
    drawBox(-50, -259, 100, 13, '#c9302c'),
    drawShape('M-26-372q4-20 20-22l6-34 6 34q16 2 20 22', GOLD),
  );
}
