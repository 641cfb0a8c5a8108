// Regenerates the icon, adaptive icon, splash and favicon from the mark: `npm run icons`.
import sharp from 'sharp';
import { MARK_SHAPES } from '@goreto/core';
import { resolveFromRoot } from '../scripts/paths';

const ICONS = [
  { name: 'icon', size: 1024, margin: 12, background: '#F3FBF5' },
  { name: 'adaptive-icon', size: 1024, margin: 36, background: 'none' },
  { name: 'splash', size: 512, margin: 16, background: 'none' },
  { name: 'favicon', size: 64, margin: 0, background: 'none' },
];

const markPaths = MARK_SHAPES.map(
  ({ d, fill, stroke, strokeWidth }) =>
    `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
).join('');

for (const { name, size, margin, background } of ICONS) {
  const side = 64 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/>
    <g transform="translate(${margin} ${margin})" stroke-linecap="round" stroke-linejoin="round">${markPaths}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(resolveFromRoot(`apps/mobile/assets/${name}.png`));
}
