import path from 'node:path';
import sharp from 'sharp';
import { themes } from '@/constants/theme';
import type { DemoPerson } from '@/dev/demo/logins';
import { memoized } from '@/domain/memoized';
import { openSandbox, ROOT } from '../sandbox';
import { runScript } from '../script';
import { pose, sideBySide, stillPicture, travel } from './camera';
import { openStudio } from './studio';

const WINDOWS = { phone: { width: 390, height: 800 }, desk: { width: 1180, height: 800 } };

type Scene = [viewer: DemoPerson, journey: string, window: keyof typeof WINDOWS, scheme?: 'dark'];

/** The files in docs/images, each with its screens from left to right. */
const PICTURES: Record<string, Scene[]> = {
  screens: [
    ['anna', '/ > Hide the first steps', 'phone'],
    ['anna', '/post/dorffest', 'phone', 'dark'],
    ['anna', '/market', 'desk'],
  ],
  residents: [
    ['anna', '/events', 'phone'],
    ['anna', '/post/markttag', 'phone'],
    ['anna', '/village', 'phone'],
  ],
  groups: [
    ['ruedi', '/group/musikverein/admin', 'phone'],
    ['ruedi', '/answers/familientag', 'phone'],
    ['ruedi', '/votes/fondueabend', 'phone'],
  ],
  municipalities: [
    ['sandra', '/post/rohrbruch', 'phone'],
    ['sandra', '/group/gemeinde/inbox > Nina von Burg', 'phone'],
    ['sandra', '/group/gemeinde/waste/kind?zoneId=dorf&kind=Kehricht', 'phone'],
  ],
  moderators: [['marco', '/moderation > Geheimtipp', 'desk']],
};

async function framed(picture: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const shape = (paint: string): Buffer =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="24" ${paint} />
    </svg>`);
  return sharp(picture)
    .composite([
      { input: shape(''), blend: 'dest-in' },
      { input: shape(`fill="none" stroke="${themes.light.outline}" stroke-width="2"`) },
    ])
    .toBuffer();
}

runScript(async () => {
  const phoneOf = await openStudio(openSandbox('shots'));
  const pageOf = memoized(async (viewer: DemoPerson) => {
    const page = await phoneOf(viewer, 'en');
    await pose(page);
    return page;
  });

  for (const [name, scenes] of Object.entries(PICTURES)) {
    const screens: Buffer[] = [];
    for (const [viewer, journey, window, colorScheme = 'light'] of scenes) {
      const page = await pageOf(viewer);
      await page.setViewportSize(WINDOWS[window]);
      await page.emulateMedia({ colorScheme });
      await travel(page, journey);
      screens.push(await framed(await stillPicture(page)));
    }
    const file = path.join(ROOT, `docs/images/${name}.png`);
    await sharp(await sideBySide(screens, 'transparent'))
      .png({ palette: true, dither: 0.3 })
      .toFile(file);
    console.log(file);
  }
});
