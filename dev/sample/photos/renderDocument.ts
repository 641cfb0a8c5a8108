import sharp from 'sharp';
import { drawBox, drawMany } from './canvas';

/** A JPEG that looks like a certificate from afar and says plainly that it is a sample. */
export function renderDocument(heading: string, holderName: string): Promise<Buffer> {
  const ruledLines = drawMany(5, (index) =>
    drawBox(90, 310 + index * 40, 520 - index * 45, 10, '#d9d2bd'),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="620" font-family="sans-serif" text-anchor="middle">
    ${drawBox(0, 0, 900, 620, '#8a2b2b')}${drawBox(18, 18, 864, 584, '#fbf7ea')}
    <text x="450" y="130" font-size="44" font-weight="bold" fill="#8a2b2b">${heading}</text>
    <text x="450" y="225" font-size="38">${holderName}</text>${ruledLines}
    <circle cx="740" cy="450" r="88" fill="none" stroke="#3552a3" stroke-width="7"/>
    <text x="740" y="462" font-size="32" font-weight="bold" fill="#3552a3">SAMPLE</text></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
