import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { darkColors, lightColors } from '@/shared/theme/palette';

// `share` is the part of the image's width that the mark takes.
const IMAGES = [
  { name: 'icon', side: 1024, share: 0.7, ink: lightColors.page, ground: lightColors.text },
  { name: 'adaptive-icon', side: 1024, share: 0.52, ink: lightColors.page },
  { name: 'splash', side: 640, share: 0.8, ink: lightColors.text },
  { name: 'splash-dark', side: 640, share: 0.8, ink: darkColors.text },
  { name: 'notification-icon', side: 96, share: 0.92, ink: '#FFFFFF' },
];

const mark = readFileSync('assets/mark.svg', 'utf8');

for (const { name, side, share, ink, ground } of IMAGES) {
  const margin = (side * (1 - share)) / 2;
  const placed = `<svg x="${margin}" y="${margin}" width="${side * share}" height="${side * share}"`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" color="${ink}">${mark.replace('<svg', placed)}</svg>`;
  sharp(Buffer.from(drawing))
    .flatten(ground ? { background: ground } : false)
    .toFile(`assets/${name}.png`);
}
