import sharp from 'sharp';

import { things } from './things';
import { village } from './village';

const SCENES = { ...village, ...things };

export type SceneName = keyof typeof SCENES;

/** An illustration for a demo post, as a JPEG. */
export function drawScene(name: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${SCENES[name].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
