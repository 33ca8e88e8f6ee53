import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { themes } from '@/constants/theme';
import { openSandbox, ROOT } from '../sandbox';
import { runScript } from '../script';
import { pose, stillPicture, travel } from './camera';
import { openStudio } from './studio';

const SCENES = [
  ['/', 'light'],
  ['/post/dorffest', 'dark'],
  ['/village', 'light'],
  ['/market', 'dark'],
  ['/chat/group_musikverein', 'light'],
] as const;

const FILE = path.join(ROOT, 'docs/images/screens.png');

async function framed(picture: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const shape = (paint: string): Buffer =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="44" ${paint} />
    </svg>`);
  return sharp(picture)
    .composite([
      { input: shape(''), blend: 'dest-in' },
      { input: shape(`fill="none" stroke="${themes.light.outline}" stroke-width="2"`) },
    ])
    .toBuffer();
}

runScript(async () => {
  const phoneOf = await openStudio(openSandbox('shots'), { deviceScaleFactor: 1.5 });
  const page = await phoneOf('anna', 'en');
  await pose(page);

  const pictures: Buffer[] = [];
  for (const [journey, colorScheme] of SCENES) {
    await page.emulateMedia({ colorScheme });
    await travel(page, journey);
    pictures.push(await framed(await stillPicture(page)));
  }
  await mkdir(path.dirname(FILE), { recursive: true });
  await sharp(pictures, { join: { across: pictures.length, shim: 32, background: 'transparent' } })
    .png({ palette: true, dither: 0.3 })
    .toFile(FILE);
  console.log(FILE);
});
