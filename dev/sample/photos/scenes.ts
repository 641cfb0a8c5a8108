import { drawHouse, drawPagoda, drawStupa } from './buildings';
import { drawMany, WIDTH, type Canvas } from './canvas';
import {
  drawBoat,
  drawParaglider,
  drawPrayerFlags,
  drawRaft,
  drawRhino,
  drawTrekker,
} from './figures';
import {
  drawBroadleafTree,
  drawCliffs,
  drawGround,
  drawHill,
  drawPine,
  drawRiver,
  drawTerraces,
  drawTreeLine,
  drawWithLake,
  getLandColor,
} from './landscape';
import { drawRange, drawSky } from './mountains';

const ALPINE_GROUND = '#8a7a58';
const PAVING = '#b9805c';
const RHODODENDRON = '#e2384d';

function drawFoothills(canvas: Canvas): string[] {
  return [
    drawSky(canvas),
    drawRange(canvas, 500, 330),
    drawHill(canvas, 450, 500, { nearness: 0.15 }),
    drawHill(canvas, 560, 490, { nearness: 0.4, pineScale: 0.25 }),
  ];
}

function drawPlains(canvas: Canvas): string[] {
  return [
    drawSky(canvas),
    drawHill(canvas, 390, 360, { nearness: 0.02 }),
    drawTreeLine(canvas, 490, 0.6, 0.2),
    drawTreeLine(canvas, 560, 0.9, 0.5),
  ];
}

function drawTrekkers(canvas: Canvas, y: number): string {
  const x = canvas.random.between(240, 480);
  return drawMany(canvas.random.integer(2, 3), (index) =>
    drawTrekker(canvas, [x + index * 95, y - index * 9], 1.3 - index * 0.1),
  );
}

/** Each scene lists its layers from the back to the front. */
export const SCENES = {
  peaks: (canvas) => [
    drawSky(canvas),
    drawRange(canvas, 620, 520),
    drawHill(canvas, 560, 640, { nearness: 0.3, baseColor: ALPINE_GROUND }),
    drawGround(canvas, 690, ALPINE_GROUND),
    drawStupa(canvas, [900, 705], 0.36),
    drawPrayerFlags([900, 565], [WIDTH + 40, 600], 16),
    drawPrayerFlags([650, 670], [900, 565], 16),
    drawTrekkers(canvas, 730),
  ],
  forest: (canvas) => [
    drawSky(canvas),
    drawRange(canvas, 560, 440),
    drawHill(canvas, 500, 580, { nearness: 0.25, pineScale: 0.25 }),
    drawHill(canvas, 650, 580, { nearness: 0.55, pineScale: 0.55 }),
    drawGround(canvas, 700),
    drawBroadleafTree(canvas, [970, 770], 1.9, 0.8, RHODODENDRON),
    drawTrekkers(canvas, 740),
  ],
  tarn: (canvas) => [
    drawWithLake(canvas, 510, [
      drawSky(canvas),
      drawRange(canvas, 520, 420),
      drawHill(canvas, 450, 505, { nearness: 0.5, baseColor: ALPINE_GROUND }),
    ]),
    drawGround(canvas, 745, ALPINE_GROUND),
    drawTrekker(canvas, [260, 750], 1.3),
    drawPrayerFlags([640, -30], [WIDTH + 20, 130]),
  ],
  lake: (canvas) => [
    drawWithLake(canvas, 500, [
      drawSky(canvas),
      drawRange(canvas, 440, 310),
      drawHill(canvas, 430, 390, { nearness: 0.3 }),
      drawHill(canvas, 410, 500, { nearness: 0.7, pineScale: 0.25 }),
    ]),
    drawBoat(canvas, [800, 570], 0.6),
    drawBoat(canvas, [420, 670], 1.5),
  ],
  desert: (canvas) => [
    drawSky(canvas),
    drawRange(canvas, 450, 320),
    drawCliffs(canvas, 400, '#cf9a68'),
    drawCliffs(canvas, 510, '#b5573a'),
    drawGround(canvas, 690, '#d0a066'),
    drawStupa(canvas, [820, 715], 0.55),
    drawPrayerFlags([820, 500], [WIDTH + 30, 620], 18),
    drawTrekkers(canvas, 735),
  ],
  terraces: (canvas) => [
    ...drawFoothills(canvas),
    drawTerraces(canvas, 500),
    drawHouse(canvas, [760, 590], 0.5, 2, 3),
    drawBroadleafTree(canvas, [880, 600], 0.7, 0.7),
  ],
  village: (canvas) => [
    ...drawFoothills(canvas),
    drawTerraces(canvas, 540),
    drawHouse(canvas, [800, 620], 0.65, 2, 3),
    drawHouse(canvas, [400, 710], 1.35, 2, 4),
    drawBroadleafTree(canvas, [90, 760], 1.6, 0.75, RHODODENDRON),
  ],
  lodge: (canvas) => [
    drawSky(canvas),
    drawRange(canvas, 580, 470),
    drawHill(canvas, 600, 540, { nearness: 0.45, pineScale: 0.45 }),
    drawGround(canvas, 680),
    drawHouse(canvas, [660, 705], 1.15, 2, 5),
    drawPrayerFlags([110, 480], [500, 520], 20),
    drawPine([110, 740], 2.9, getLandColor(canvas, 0.9)),
  ],
  hotel: (canvas) => [
    ...drawFoothills(canvas),
    drawGround(canvas, 670),
    drawBroadleafTree(canvas, [900, 700], 1.5, 0.7),
    drawHouse(canvas, [510, 705], 1.2, canvas.random.integer(3, 4), canvas.random.integer(5, 7)),
    drawBroadleafTree(canvas, [120, 750], 1.6, 0.75, '#b48ae8'),
  ],
  cottage: (canvas) => [
    ...drawPlains(canvas),
    drawGround(canvas, 630),
    drawHouse(canvas, [540, 700], 1.5, canvas.random.integer(1, 2), 5),
    drawBroadleafTree(canvas, [90, 760], 2.5, 0.8, '#f59e0b'),
  ],
  pagoda: (canvas) => [
    ...drawFoothills(canvas),
    drawGround(canvas, 680, PAVING),
    drawHouse(canvas, [110, 700], 0.85, 3, 4),
    drawPagoda(canvas, [900, 700], 0.8, 2),
    drawPagoda(canvas, [530, 735], 1.2, canvas.random.integer(3, 5)),
  ],
  stupa: (canvas) => [
    ...drawPlains(canvas),
    drawGround(canvas, 690, PAVING),
    drawStupa(canvas, [540, 735], 1.5),
    ...[330, 540].flatMap((y) => [
      drawPrayerFlags([-20, y], [520, 180]),
      drawPrayerFlags([560, 180], [WIDTH + 20, y]),
    ]),
  ],
  jungle: (canvas) => [
    ...drawPlains(canvas),
    drawGround(canvas, 600, '#a9b04a'),
    drawRhino(canvas, [500, 710], 1.6),
    drawRhino(canvas, [830, 680], 0.7),
    drawBroadleafTree(canvas, [40, 790], 3.1, 0.88),
  ],
  wetland: (canvas) => [
    drawWithLake(canvas, 570, drawPlains(canvas)),
    drawBoat(canvas, [540, 680], 1.7),
  ],
  river: (canvas) => [
    ...drawFoothills(canvas),
    drawHill(canvas, 330, 760, { nearness: 0.62, pineScale: 0.5 }),
    drawHill(canvas, 780, 340, { nearness: 0.72, pineScale: 0.55 }),
    drawRiver(canvas, 545),
    drawRaft(canvas, [570, 700], 1.45),
  ],
  flight: (canvas) => [
    drawWithLake(canvas, 680, [
      drawSky(canvas),
      drawRange(canvas, 570, 340),
      drawHill(canvas, 540, 590, { nearness: 0.25 }),
      drawHill(canvas, 680, 580, { nearness: 0.58, pineScale: 0.2 }),
    ]),
    drawParaglider(canvas, [850, 170], 0.5),
    drawParaglider(canvas, [400, 240], 1.55),
  ],
} satisfies Record<string, (canvas: Canvas) => string[]>;

export type SceneName = keyof typeof SCENES;
