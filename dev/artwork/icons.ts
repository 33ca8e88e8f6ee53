// Redraws the pictures in assets/: node --import tsx dev/artwork/icons.ts
import { join } from 'node:path';

import sharp from 'sharp';

import { themes } from '@/constants/theme';

import { leaf } from './leaf';

const { primary, onPrimary } = themes.light;

function tile(cornerRadius: number, leafShare: number): string {
  return `
    <linearGradient id="violet" x2="1" y2="1">
      <stop stop-color="#9F67FA"/><stop offset="0.5" stop-color="${primary}"/><stop offset="1" stop-color="#5B21B6"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#violet)"/>
    ${leaf(onPrimary, leafShare)}`;
}

const ICONS = [
  { name: 'icon', size: 1024, art: tile(0, 0.72) },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', size: 1024, art: leaf(onPrimary, 0.5) },
  { name: 'splash-icon', size: 512, art: tile(50, 0.66) },
  { name: 'logo', size: 360, art: tile(0, 0.72) },
  { name: 'favicon', size: 64, art: tile(24, 0.84) },
  { name: 'notification-icon', size: 96, art: leaf(onPrimary, 0.96) },
];

for (const { name, size, art } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${art}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ palette: true, dither: 0 })
    .toFile(join(__dirname, '../../assets', `${name}.png`));
}
