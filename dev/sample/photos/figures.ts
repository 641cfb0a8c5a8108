import {
  drawEllipse,
  drawLine,
  drawMany,
  drawShape,
  mixColors,
  placeAt,
  type Canvas,
  type Point,
} from './canvas';

const FLAG_COLORS = ['#2563c9', '#ffffff', '#d93630', '#2a9d4b', '#f6c431'];
const CLOTHING_COLORS = ['#e0402f', '#f59e0b', '#1d74d8', '#e85d9a'];
const SKIN = '#c98f65';

export function drawPrayerFlags([fromX, fromY]: Point, [toX, toY]: Point, size = 24): string {
  const sag = 70;
  const count = Math.round(Math.hypot(toX - fromX, toY - fromY) / (size * 1.25));
  const getPoint = (ratio: number): Point => [
    fromX + (toX - fromX) * ratio,
    fromY + (toY - fromY) * ratio + 4 * sag * ratio * (1 - ratio),
  ];
  const cord = drawLine(
    `M${fromX} ${fromY}Q${(fromX + toX) / 2} ${(fromY + toY) / 2 + 2 * sag} ${toX} ${toY}`,
    '#2b2b33',
    1.5,
    0.7,
  );
  return (
    cord +
    drawMany(count, (index) => {
      const [[startX, startY], [endX, endY]] = [
        getPoint(index / count),
        getPoint((index + 0.82) / count),
      ];
      const flutter = 3 + Math.sin(index * 1.7) * 5;
      return drawShape(
        `M${startX} ${startY} ${endX} ${endY}l${flutter} ${size}L${startX + flutter} ${startY + size}`,
        FLAG_COLORS[index % FLAG_COLORS.length] ?? '',
        0.95,
      );
    })
  );
}

export function drawTrekker({ random, light }: Canvas, base: Point, scale: number): string {
  const jacket = random.pick(CLOTHING_COLORS);
  return placeAt(
    base,
    scale,
    drawEllipse([8, 2], 30, 4, light.shadow, 0.4),
    drawLine('M-14 0-6-22 0-42 12-24 13 0', '#1f2735', 9),
    drawLine('M-12-50-8-76', mixColors(random.pick(CLOTHING_COLORS), light.shadow, 0.3), 21),
    drawLine('M0-44 5-70', jacket, 16),
    drawLine('M5-68 14-54 26-56', jacket, 7),
    drawLine('M26-60 34 0', '#1f2735', 2),
    drawEllipse([9, -86], 7.5, 8, SKIN),
    drawShape('M0-87q8-16 17-2l6 2', '#1f2735'),
  );
}

function drawPaddlers({ random }: Canvas, count: number): string {
  return drawMany(count, (index) =>
    placeAt(
      [(index - (count - 1) / 2) * 40, 0],
      1,
      drawLine('M0-6 3-28', random.pick(CLOTHING_COLORS), 17),
      drawEllipse([5, -46], 8, 8, SKIN),
      drawShape('M-4-47q9-17 18 0', '#f8fafc'),
      drawLine('M16-40-20 22', '#3d2419', 3),
    ),
  );
}

export function drawBoat(canvas: Canvas, base: Point, scale: number): string {
  const hull = drawShape(
    'M-110-16Q0 2 110-16 84 16 50 16H-50Q-84 16-110-16',
    canvas.random.pick(CLOTHING_COLORS),
  );
  return placeAt(
    base,
    scale,
    drawEllipse([0, 20], 104, 9, canvas.light.shadow, 0.35),
    drawPaddlers(canvas, 2),
    hull,
    drawLine('M-110-16Q0 2 110-16', '#fde9b8', 4),
  );
}

export function drawRaft(canvas: Canvas, base: Point, scale: number): string {
  const { random } = canvas;
  const spray = drawMany(60, () =>
    drawEllipse(
      [random.between(-125, 125), random.between(10, 30)],
      random.between(3, 13),
      random.between(2, 5),
      '#ffffff',
      0.85,
    ),
  );
  return placeAt(
    base,
    scale,
    drawPaddlers(canvas, 4),
    drawLine('M-96-6Q0 16 100-14', '#f2b518', 28),
    drawLine('M-92-4Q0 18 96-12', '#1f2735', 2),
    spray,
  );
}

export function drawParaglider({ random }: Canvas, centre: Point, scale: number): string {
  const lines = drawMany(7, (index) =>
    drawLine(`M${index * 40 - 120} ${Math.abs(index - 3) ** 2 * 4 - 34} 0 150`, '#ffffff', 1, 0.7),
  );
  const wing = drawShape(
    'M-140 14Q-110-74 0-76 110-74 140 14 80-34 0-34-80-34-140 14',
    random.pick(CLOTHING_COLORS),
  );
  const pilot =
    drawLine('M0 150 2 170 22 174 28 188', '#1f2735', 11) + drawEllipse([1, 138], 7, 7, SKIN);
  return placeAt(
    centre,
    scale,
    `<g transform="rotate(${random.between(-18, 18)})">${lines}${wing}${drawLine('M-116-16Q0-92 116-16', '#ffffff', 7)}${pilot}</g>`,
  );
}

export function drawRhino({ light }: Canvas, base: Point, scale: number): string {
  const hide = mixColors('#7b7a80', light.shadow, 0.25);
  const body =
    'M-104-70Q-104-118-50-116-10-106 24-118 56-120 72-100L78-122 90-102Q108-84 124-82L138-112 140-72Q150-52 128-46 96-44 66-54L56-36 58 0H32L26-34Q-16-24-52-36L-58 0H-86L-90-38Q-104-48-104-70';
  return placeAt(
    base,
    scale,
    drawEllipse([10, 0], 130, 9, light.shadow, 0.35),
    drawShape(body, hide),
    drawLine(
      'M20-114Q4-76 24-38M-48-114Q-32-76-52-40M66-100Q54-78 66-56M104-74h1',
      light.shadow,
      4,
      0.5,
    ),
  );
}
