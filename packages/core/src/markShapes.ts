/** Goreto's mark, a trail winding up to a peak, as SVG path attributes in a 64-unit square. */
export const MARK_SHAPES = [
  { d: 'M50 8a5.5 5.5 0 1 0 .01 0Z', fill: '#F5A623', stroke: 'none', strokeWidth: 0 },
  { d: 'M33 55 46.5 26 61 55Z', fill: '#7CC38C', stroke: '#7CC38C', strokeWidth: 4 },
  { d: 'M3 55 27 9 51 55Z', fill: '#1B7D2C', stroke: '#1B7D2C', strokeWidth: 4 },
  {
    d: 'M20 54C40 50 41 45 28 42.5 15 40 20 35.5 28 33.5 36 31.5 30 27.5 26.5 25.5 24 24 26 21 27 19',
    fill: 'none',
    stroke: '#FFFFFF',
    strokeWidth: 3,
  },
] as const;
